import { DAY_MS } from '@vos/domain/values/duration';
import { randomUUID } from 'node:crypto';
import {
  bookSlot,
  countBookedSeats,
  createSlot,
  getDay,
  getSlotStart,
  occupySeat,
  signInOwner,
} from '../../support/builders/service';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

test('a booking is REQUESTED and takes one seat', async () => {
  const owner = await signInOwner(backend);
  const slot = await createSlot(backend, { capacity: 2 });

  const response = await bookSlot(owner, slot, { notes: ' Brakes squeal ' });

  expect(response).toMatchObject({
    status: 201,
    body: { status: 'REQUESTED', slotStart: slot.start, notes: 'Brakes squeal' },
  });
  const { body } = await owner.get(`/service-centres/${slot.centre_id}/slots`);
  expect(body.openSlots).toEqual([{ start: slot.start, capacity: 2, booked: 1 }]);
});

test('Home, Vehicle detail and the appointment list show the booking', async () => {
  const owner = await signInOwner(backend);

  const { body: appointment } = await bookSlot(owner, await createSlot(backend));

  expect((await owner.get('/home')).body).toMatchObject({
    appointments: [appointment],
    vehicles: [{ appointmentId: appointment.id }],
  });
  expect((await owner.get(`/vehicles/${owner.vehicle.id}`)).body.appointment).toEqual(appointment);
  expect((await owner.get('/appointments')).body.items).toEqual([appointment]);
});

test('acceptance check 6: a full slot is not offered, and a forced request is refused', async () => {
  const owner = await signInOwner(backend);
  const slot = await createSlot(backend);
  await occupySeat(backend, slot);

  const { body } = await owner.get(`/service-centres/${slot.centre_id}/slots`);

  expect(body).toMatchObject({ openSlots: [], fullDays: [getDay(backend, 3)] });
  expect(await bookSlot(owner, slot)).toMatchObject({
    status: 409,
    body: { code: 'SLOT_UNAVAILABLE' },
  });
  expect(await countBookedSeats(backend, slot)).toBe(1);
});

test.each([
  ['time', () => ({ slotStart: getSlotStart(backend, 3, '10:30') })],
  ['centre', () => ({ centreId: randomUUID() })],
])('a %s that has no slot is refused', async (_name, buildFields) => {
  const { body } = await bookSlot(
    await signInOwner(backend),
    await createSlot(backend),
    buildFields(),
  );

  expect(body.code).toBe('SLOT_UNAVAILABLE');
});

test('a slot can be named with any UTC offset', async () => {
  const slot = await createSlot(backend);

  const { body } = await bookSlot(await signInOwner(backend), slot, {
    slotStart: `${getDay(backend, 3)}T10:00:00+05:30`,
  });

  expect(body.slotStart).toBe(slot.start);
});

test.each([
  [{ odometerKm: 11_999 }, 422],
  [{ odometerKm: 12_000 }, 201],
  [{ odometerKm: 999_999 }, 201],
  [{ odometerKm: 1_000_000 }, 400],
  [{ odometerKm: 12_000.5 }, 400],
  [{ slotStart: '2016-12-31T23:59:60Z' }, 422],
  [{ notes: 'a\0b' }, 400],
])('for a vehicle at 12,000 km, %j gets %i', async (fields, expected) => {
  const { status } = await bookSlot(await signInOwner(backend), await createSlot(backend), fields);

  expect(status).toBe(expected);
});

test.each([
  [500, 201],
  [501, 400],
])('notes of %i characters get %i', async (length, expected) => {
  const { status } = await bookSlot(await signInOwner(backend), await createSlot(backend), {
    notes: 'क'.repeat(length),
  });

  expect(status).toBe(expected);
});

test("the typed odometer leaves the vehicle's unchanged", async () => {
  const owner = await signInOwner(backend);

  await bookSlot(owner, await createSlot(backend), { odometerKm: 125_000 });

  const { body } = await owner.get(`/vehicles/${owner.vehicle.id}`);
  expect(body).toMatchObject({ odometerKm: 12_000, appointment: { odometerKm: 125_000 } });
});

test('a second live appointment is refused with the id of the first, and takes no seat', async () => {
  const owner = await signInOwner(backend);
  const { body: appointment } = await bookSlot(owner, await createSlot(backend));
  const otherSlot = await createSlot(backend);

  const { body } = await bookSlot(owner, otherSlot);

  expect(body).toMatchObject({ code: 'APPOINTMENT_EXISTS', existingId: appointment.id });
  expect(await countBookedSeats(backend, otherSlot)).toBe(0);
});

test('10 simultaneous requests with one key get one appointment in the last seat', async () => {
  const owner = await signInOwner(backend);
  const slot = await createSlot(backend);

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => bookSlot(owner, slot, {}, { 'idempotency-key': 'key' })),
  );

  expect(responses.map(({ status, body }) => [status, body.id])).toEqual(
    Array(10).fill([201, responses[0].body.id]),
  );
});

test('a replay returns the appointment after its slot has left the window', async () => {
  const owner = await signInOwner(backend);
  const slot = await createSlot(backend);
  const { body: appointment } = await bookSlot(owner, slot, {}, { 'idempotency-key': 'key' });
  backend.clock.advanceBy(3 * DAY_MS);

  const replay = await bookSlot(owner, slot, {}, { 'idempotency-key': 'key' });

  expect(replay).toMatchObject({ status: 201, body: appointment });
});
