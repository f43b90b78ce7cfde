import {
  createAppointment,
  createBookedOwner,
  createSlot,
  getDay,
  getSlotStart,
  joinWaitingList,
  occupySeat,
  rescheduleTo,
  signInOwner,
  updateAppointment,
} from '../../support/builders/service';
import { resellVehicle } from '../../support/builders/vehicles';
import { generatePhone } from '../../support/customers';
import { listNotificationsOfKind } from '../../support/notifications';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

/** `owner` holds the day's only seat, and `waiter` waits for it. */
async function createFullDay() {
  const booking = await createBookedOwner(backend);
  const waiter = await signInOwner(backend);
  const { body: entry } = await joinWaitingList(waiter, booking.slot, { 'idempotency-key': 'key' });
  return { ...booking, waiter, entry };
}

const cancelAsStaff = (appointment) =>
  updateAppointment(backend, appointment, { status: 'CANCELLED' });
const listOpenings = (waiter) => listNotificationsOfKind(backend, waiter, 'SLOT_OPENED');

test.each([
  [
    'the holder cancels',
    ({ owner, appointment }) => owner.post(`/appointments/${appointment.id}/cancel`),
  ],
  [
    'the holder reschedules',
    async ({ owner, appointment }) => rescheduleTo(owner, appointment, await createSlot(backend)),
  ],
  ['staff cancel', ({ appointment }) => cancelAsStaff(appointment)],
  [
    'staff add a slot',
    ({ slot }) =>
      createSlot(backend, { centre_id: slot.centre_id, start: getSlotStart(backend, 3, '00:30') }),
  ],
  [
    'staff add a seat',
    ({ slot }) =>
      backend.staff.query('UPDATE service_slots SET capacity = 2 WHERE centre_id = $1', [
        slot.centre_id,
      ]),
  ],
])('the waiting owner is notified when %s', async (_name, freeSeat) => {
  const fullDay = await createFullDay();

  await freeSeat(fullDay);

  expect(await listOpenings(fullDay.waiter)).toMatchObject([
    { data: { screen: 'WaitingListEntry', id: fullDay.entry.id } },
  ]);
});

test('a seat on another day or at another centre notifies nobody', async () => {
  const { waiter, slot } = await createFullDay();

  await createSlot(backend, {
    centre_id: slot.centre_id,
    start: getSlotStart(backend, 4, '00:30'),
  });
  await createSlot(backend);

  expect(await listOpenings(waiter)).toEqual([]);
});

test('an entry is notified once', async () => {
  const { waiter, slot, appointment } = await createFullDay();

  await cancelAsStaff(appointment);
  await cancelAsStaff(await occupySeat(backend, slot));

  expect(await listOpenings(waiter)).toHaveLength(1);
});

test('an owner who missed the seat can wait again', async () => {
  const { waiter, slot, appointment } = await createFullDay();
  await cancelAsStaff(appointment);
  const nextAppointment = await occupySeat(backend, slot);

  await joinWaitingList(waiter, slot);
  await cancelAsStaff(nextAppointment);

  expect(await listOpenings(waiter)).toHaveLength(2);
});

test.each([
  ['left the list', ({ waiter, entry }) => waiter.delete(`/waiting-list-entries/${entry.id}`)],
  ['sold the car', ({ waiter }) => resellVehicle(backend, waiter.vehicle, generatePhone())],
])('an owner who %s is not notified', async (_name, endWait) => {
  const fullDay = await createFullDay();
  await endWait(fullDay);

  await cancelAsStaff(fullDay.appointment);

  expect(await listOpenings(fullDay.waiter)).toEqual([]);
});

test('joining twice keeps one entry, which only its owner sees', async () => {
  const { owner, waiter, slot, entry } = await createFullDay();
  const path = `/service-centres/${slot.centre_id}/slots`;

  await joinWaitingList(waiter, slot);

  expect((await waiter.get(path)).body.waitingListEntries).toEqual([entry]);
  expect((await owner.get(path)).body.waitingListEntries).toEqual([]);
});

test('a replay returns the entry after a seat has opened', async () => {
  const { waiter, slot, appointment, entry } = await createFullDay();
  await cancelAsStaff(appointment);

  const { body } = await joinWaitingList(waiter, slot, { 'idempotency-key': 'key' });

  expect(body).toEqual(entry);
});

test.each([
  ['DAY_HAS_ROOM', 3],
  ['OUTSIDE_BOOKING_WINDOW', 0],
  ['OUTSIDE_BOOKING_WINDOW', 32],
])('joining is refused with %s for a free slot %i days ahead', async (expected, dayOffset) => {
  const slot = await createSlot(backend, { start: getSlotStart(backend, dayOffset) });

  const { body } = await joinWaitingList(await signInOwner(backend), slot);

  expect(body.code).toBe(expected);
});

test('the 31st entry of a day is refused', async () => {
  const owner = await signInOwner(backend);
  const statuses = [];

  for (let index = 0; index < 31; index += 1)
    statuses.push(
      (await joinWaitingList(owner, await createSlot(backend, { capacity: 0 }))).status,
    );

  expect(statuses).toEqual([...Array(30).fill(201), 429]);
});

test('an entry names the appointment that its owner booked meanwhile', async () => {
  const { waiter, slot, entry } = await createFullDay();
  const { id } = await createAppointment(backend, waiter.vehicle);

  const { body } = await waiter.get(`/waiting-list-entries/${entry.id}`);

  expect(body).toMatchObject({
    day: getDay(backend, 3),
    centre: { id: slot.centre_id },
    appointment: { id },
  });
});

test("an entry carries its centre's slots", async () => {
  const { waiter, slot, entry } = await createFullDay();

  const { body } = await waiter.get(`/waiting-list-entries/${entry.id}`);

  const slotsResponse = await waiter.get(`/service-centres/${slot.centre_id}/slots`);
  expect(body.slots).toEqual({ ...slotsResponse.body, fullDays: [getDay(backend, 3)] });
});
