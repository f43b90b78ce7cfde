import { DAY_MS } from '@vos/domain/values/duration';
import {
  bookSlot,
  countBookedSeats,
  createAppointment,
  createBookedOwner,
  createSlot,
  getSlotStart,
  occupySeat,
  signInOwner,
  updateAppointment,
} from '../../support/builders/service';
import { subscribeToPushes } from '../../support/customers';
import { openLiveSocket, waitForChange } from '../../support/live-socket';
import { listNotificationsOfKind } from '../../support/notifications';
import { setUpBackend } from '../../support/set-up-backend';
import { waitUntil } from '../../support/wait-until';

const backend = setUpBackend();

function setStatus(appointment, status) {
  return updateAppointment(backend, appointment, {
    status,
    final_odometer_km: status === 'COMPLETED' ? 12_600 : null,
  });
}

async function getVehicle(owner) {
  return (await owner.get(`/vehicles/${owner.vehicle.id}`)).body;
}

test('a confirmation arrives live and as a push', async () => {
  backend.clock.freezeAt('2027-02-07T12:00+05:30');
  const { owner, appointment } = await createBookedOwner(backend);
  const listPushes = await subscribeToPushes(backend, owner);
  const connection = await openLiveSocket(backend.url, owner.token);

  await setStatus(appointment, 'CONFIRMED');

  expect((await waitForChange(connection, 'appointment')).id).toBe(appointment.id);
  expect(await waitUntil(() => listPushes()[0])).toMatchObject({
    title: 'Service appointment confirmed',
    body: 'Wed, 10 Feb, 10:00 am at Tarang Service Baner.',
    data: { screen: 'AppointmentDetail', id: appointment.id },
  });
});

test('each change by staff is notified once', async () => {
  const { owner, appointment } = await createBookedOwner(backend);

  await setStatus(appointment, 'CONFIRMED');
  await setStatus(appointment, 'CONFIRMED');
  await updateAppointment(backend, appointment, {
    centre_id: (await createSlot(backend)).centre_id,
  });
  await setStatus(appointment, 'CANCELLED');

  const notifications = await listNotificationsOfKind(backend, owner, 'APPOINTMENT_CHANGED', 'hi');
  expect(notifications.map(({ title }) => title)).toEqual([
    'सर्विस अपॉइंटमेंट पक्का हुआ',
    'सर्विस का समय बदला गया',
    'सर्विस अपॉइंटमेंट रद्द हुआ',
  ]);
});

test.each([
  ['CONFIRMED', 'REQUESTED'],
  ['CANCELLED', 'CONFIRMED'],
  ['CANCELLED', 'COMPLETED'],
  ['COMPLETED', 'CANCELLED'],
  ['NO_SHOW', 'CANCELLED'],
  ['NO_SHOW', 'CONFIRMED'],
])('a %s appointment cannot become %s', async (from, to) => {
  const appointment = await occupySeat(backend, await createSlot(backend));
  await setStatus(appointment, from);

  await expect(setStatus(appointment, to)).rejects.toThrow(
    `A ${from} appointment cannot become ${to}`,
  );
});

test('staff cannot overbook a slot', async () => {
  const { slot } = await createBookedOwner(backend);

  await expect(occupySeat(backend, slot)).rejects.toThrow('The centre has no free seat');
});

test('staff cannot lower a capacity below the booked seats', async () => {
  const { slot } = await createBookedOwner(backend);

  const update = backend.staff.query('UPDATE service_slots SET capacity = 0 WHERE centre_id = $1', [
    slot.centre_id,
  ]);

  await expect(update).rejects.toThrow('booked is between 0 and capacity');
});

test('the window and the cut-off do not bind staff', async () => {
  const slot = await createSlot(backend, { start: backend.clock.now() });
  const appointment = await occupySeat(backend, slot);

  await setStatus(appointment, 'CANCELLED');

  expect(await countBookedSeats(backend, slot)).toBe(0);
});

test('a completed visit sets the odometer and enters the history', async () => {
  const { owner, appointment } = await createBookedOwner(backend);

  await updateAppointment(backend, appointment, {
    status: 'COMPLETED',
    final_odometer_km: 12_640,
    work_done: 'Oil changed',
  });

  expect(await getVehicle(owner)).toMatchObject({
    odometerKm: 12_640,
    appointment: null,
    serviceHistory: [{ id: appointment.id, finalOdometerKm: 12_640, workDone: 'Oil changed' }],
  });
});

test("correcting a mistyped final odometer corrects the vehicle's", async () => {
  const { owner, appointment } = await createBookedOwner(backend);
  await updateAppointment(backend, appointment, {
    status: 'COMPLETED',
    final_odometer_km: 126_400,
  });

  await updateAppointment(backend, appointment, { final_odometer_km: 12_640 });

  expect(await getVehicle(owner)).toMatchObject({
    odometerKm: 12_640,
    serviceDue: { dueKm: 22_640 },
  });
});

test('past visits are listed newest first and do not lower the odometer', async () => {
  const owner = await signInOwner(backend);
  for (const [dayOffset, km] of [
    [-150, 1000],
    [-30, 9000],
    [-90, 5000],
  ]) {
    await createAppointment(backend, owner.vehicle, {
      slot_start: getSlotStart(backend, dayOffset),
      status: 'COMPLETED',
      final_odometer_km: km,
    });
  }

  const { body } = await owner.get(`/vehicles/${owner.vehicle.id}/service-history`);

  expect(body.items.map(({ finalOdometerKm }) => finalOdometerKm)).toEqual([9000, 5000, 1000]);
  expect((await getVehicle(owner)).odometerKm).toBe(12_000);
});

describe('an appointment that staff left open', () => {
  async function runClosingJob(status, delayMs) {
    const { owner, slot, appointment } = await createBookedOwner(backend);
    await setStatus(appointment, status);
    backend.clock.freezeAt(Date.parse(slot.start) + delayMs);
    await backend.runTask('close_overdue_appointments');
    return { owner, appointment: (await owner.get(`/appointments/${appointment.id}`)).body };
  }

  test.each([
    ['REQUESTED', 2 * DAY_MS, 'CANCELLED'],
    ['CONFIRMED', 2 * DAY_MS, 'NO_SHOW'],
    ['CONFIRMED', 2 * DAY_MS - 1, 'CONFIRMED'],
  ])('as %s for %i ms is %s', async (status, delayMs, expected) => {
    const { appointment } = await runClosingJob(status, delayMs);

    expect(appointment.status).toBe(expected);
  });

  test('stops blocking a new one', async () => {
    const { owner } = await runClosingJob('CONFIRMED', 2 * DAY_MS);

    expect((await bookSlot(owner, await createSlot(backend))).status).toBe(201);
  });

  test('can still be completed', async () => {
    const { owner, appointment } = await runClosingJob('CONFIRMED', 2 * DAY_MS);

    await setStatus(appointment, 'COMPLETED');

    expect((await getVehicle(owner)).serviceHistory).toMatchObject([{ id: appointment.id }]);
  });
});
