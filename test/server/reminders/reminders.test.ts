import { randomUUID } from 'node:crypto';
import { insertRow } from '../../../dev/database/insert-row';
import {
  createAppointment,
  createSlot,
  signInOwner,
  updateAppointment,
} from '../../support/builders/service';
import { subscribeToPushes } from '../../support/customers';
import { waitForJobs } from '../../support/jobs';
import { listNotificationsOfKind } from '../../support/notifications';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

function sendRemindersAt(localTime) {
  backend.clock.freezeAt(`${localTime}+05:30`);
  return backend.runTask('send_reminders');
}

function setLastService(owner, day) {
  return backend.admin.query('UPDATE vehicles SET last_service_on = $2 WHERE user_id = $1', [
    owner.id,
    day,
  ]);
}

/** The car is the only one of its model, and its service is due on 20 March 2025. */
async function createDueOwner() {
  backend.clock.freezeAt('2025-02-01T12:00+05:30');
  const owner = await signInOwner(backend, {
    model: randomUUID(),
    delivered_on: '2024-03-20',
    odometer_km: 50,
  });
  await setLastService(owner, '2024-03-20');
  return owner;
}

async function bookForTenthOfMarch(owner, fields) {
  const slot = await createSlot(backend, { start: '2025-03-10T00:30+05:30' });
  return createAppointment(backend, owner.vehicle, { slot, ...fields });
}

/** By default the last day to buy it is 30 March 2025. */
function createPlan(owner, fields) {
  return insertRow(backend.admin, 'warranty_plans', {
    model: owner.vehicle.model,
    years: 2,
    km_limit: 150_000,
    price: 1_800_000,
    max_vehicle_age_days: 375,
    max_odometer_km: 60_000,
    ...fields,
  });
}

describe.each([
  {
    kind: 'SERVICE_DUE',
    category: 'SERVICE_DUE_REMINDER',
    addRecords: () => undefined,
    days: ['2025-03-05', '2025-03-06', '2025-03-07'],
    expected: {
      body: 'Due around 20 Mar 2025, or at 10,000 km.',
      data: { screen: 'VehicleDetail' },
    },
  },
  {
    kind: 'APPOINTMENT_TOMORROW',
    category: 'APPOINTMENT_REMINDER',
    addRecords: bookForTenthOfMarch,
    days: ['2025-03-08', '2025-03-09', '2025-03-10'],
    expected: {
      body: 'Mon, 10 Mar, 12:30 am at Tarang Service Baner.',
      data: { screen: 'AppointmentDetail' },
    },
  },
  {
    kind: 'WARRANTY_OFFER_ENDING',
    category: 'WARRANTY_REMINDER',
    addRecords: createPlan,
    days: ['2025-02-27', '2025-02-28', '2025-03-01'],
    expected: { body: 'The last day to buy it is 30 Mar 2025.', data: { screen: 'VehicleDetail' } },
  },
])('$kind', ({ kind, category, addRecords, days: [dayBefore, dueDay, dayAfter], expected }) => {
  let owner;
  beforeEach(async () => {
    owner = await createDueOwner();
    await addRecords(owner);
  });
  const listReminders = () => listNotificationsOfKind(backend, owner, kind);

  test.each([`${dayBefore}T18:59`, `${dueDay}T08:59`, `${dueDay}T19:00`])(
    'is not sent at %s',
    async (time) => {
      await sendRemindersAt(time);

      expect(await listReminders()).toEqual([]);
    },
  );

  test('is pushed once, however many runs there are', async () => {
    const listPushes = await subscribeToPushes(backend, owner);

    await Promise.all(Array.from({ length: 4 }, () => sendRemindersAt(`${dueDay}T09:00`)));
    await sendRemindersAt(`${dayAfter}T12:00`);

    await waitForJobs(backend);
    expect(listPushes()).toMatchObject([expected]);
  });

  test('reaches only the inbox when its toggle is off', async () => {
    const listPushes = await subscribeToPushes(backend, owner);
    await owner.patch('/me', { mutedCategories: [category] });

    await sendRemindersAt(`${dueDay}T18:59`);

    await waitForJobs(backend);
    expect(await listReminders()).toMatchObject([expected]);
    expect(listPushes()).toEqual([]);
  });
});

test('the next service interval gets its own reminder', async () => {
  const owner = await createDueOwner();
  await sendRemindersAt('2025-03-06T12:00');
  await setLastService(owner, '2025-03-15');

  await sendRemindersAt('2026-03-06T12:00');

  expect(await listNotificationsOfKind(backend, owner, 'SERVICE_DUE')).toHaveLength(2);
});

test.each([
  ['PERIODIC', 0],
  ['REPAIR', 1],
])('with a %s visit booked, %i service reminders are sent', async (serviceType, expected) => {
  const owner = await createDueOwner();
  await bookForTenthOfMarch(owner, { service_type: serviceType });

  await sendRemindersAt('2025-03-06T12:00');

  expect(await listNotificationsOfKind(backend, owner, 'SERVICE_DUE')).toHaveLength(expected);
});

test('a cancelled appointment gets no reminder', async () => {
  const owner = await createDueOwner();
  await updateAppointment(backend, await bookForTenthOfMarch(owner), { status: 'CANCELLED' });

  await sendRemindersAt('2025-03-09T12:00');

  expect(await listNotificationsOfKind(backend, owner, 'APPOINTMENT_TOMORROW')).toEqual([]);
});

test.each([
  ['the plan is withdrawn', (owner) => createPlan(owner, { is_withdrawn: true })],
  ['the odometer is over the limit', (owner) => createPlan(owner, { max_odometer_km: 49 })],
  ['the last day has passed', (owner) => createPlan(owner, { max_vehicle_age_days: 344 })],
  [
    'another plan stays on sale',
    (owner) =>
      Promise.all([createPlan(owner), createPlan(owner, { years: 1, max_vehicle_age_days: 700 })]),
  ],
  [
    'a purchase has begun',
    async (owner) => {
      const { id: planId } = await createPlan(owner);
      await owner.post('/warranty-purchases', {
        vehicleId: owner.vehicle.id,
        planId,
        odometerKm: 50,
        price: 1_800_000,
      });
    },
  ],
])('no warranty reminder is sent when %s', async (_name, addRecords) => {
  const owner = await createDueOwner();
  await addRecords(owner);

  await sendRemindersAt('2025-02-28T12:00');

  expect(await listNotificationsOfKind(backend, owner, 'WARRANTY_OFFER_ENDING')).toEqual([]);
});
