import {
  bookSlot,
  countBookedSeats,
  createBookedOwner,
  createSlot,
  getSlotStart,
  occupySeat,
  rescheduleTo,
  updateAppointment,
} from '../../support/builders/service';
import { listNotificationsOfKind } from '../../support/notifications';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

test('a reschedule moves the seat and returns to REQUESTED', async () => {
  const { owner, slot, appointment } = await createBookedOwner(backend);
  await updateAppointment(backend, appointment, { status: 'CONFIRMED' });
  const target = await createSlot(backend, {
    centre_id: slot.centre_id,
    start: getSlotStart(backend, 5),
  });

  const { body } = await owner.post(`/appointments/${appointment.id}/reschedule`, {
    slotStart: target.start,
  });

  expect(body).toMatchObject({ id: appointment.id, status: 'REQUESTED', slotStart: target.start });
  expect([await countBookedSeats(backend, slot), await countBookedSeats(backend, target)]).toEqual([
    0, 1,
  ]);
});

test('a full target keeps the old slot', async () => {
  const { owner, slot, appointment } = await createBookedOwner(backend);
  const target = await createSlot(backend);
  await occupySeat(backend, target);

  const { body } = await rescheduleTo(owner, appointment, target);

  expect(body.code).toBe('SLOT_UNAVAILABLE');
  expect((await owner.get(`/appointments/${appointment.id}`)).body).toEqual(appointment);
  expect(await countBookedSeats(backend, slot)).toBe(1);
});

test('a reschedule to an unknown centre is refused', async () => {
  const { owner, slot, appointment } = await createBookedOwner(backend);

  const { body } = await rescheduleTo(owner, appointment, {
    ...slot,
    centre_id: crypto.randomUUID(),
  });

  expect(body.code).toBe('SLOT_UNAVAILABLE');
});

test('a repeated reschedule keeps a confirmation that came in between', async () => {
  const { owner, appointment } = await createBookedOwner(backend);
  const target = await createSlot(backend);
  await rescheduleTo(owner, appointment, target);
  await updateAppointment(backend, appointment, { status: 'CONFIRMED' });

  const { body } = await rescheduleTo(owner, appointment, target);

  expect(body.status).toBe('CONFIRMED');
});

test('cancellations by the owner and by staff at once free the seat once', async () => {
  const { owner, slot, appointment } = await createBookedOwner(backend, { capacity: 2 });
  await occupySeat(backend, slot);

  const [first, second] = await Promise.all([
    owner.post(`/appointments/${appointment.id}/cancel`),
    owner.post(`/appointments/${appointment.id}/cancel`),
    updateAppointment(backend, appointment, { status: 'CANCELLED' }),
  ]);

  expect([first.body.status, second.body.status]).toEqual(['CANCELLED', 'CANCELLED']);
  expect(await countBookedSeats(backend, slot)).toBe(1);
});

test('the vehicle can book again after a cancellation', async () => {
  const { owner, slot, appointment } = await createBookedOwner(backend);

  await owner.post(`/appointments/${appointment.id}/cancel`);

  expect((await bookSlot(owner, slot)).status).toBe(201);
});

test.each(['cancel', 'reschedule'])('a closed appointment refuses to %s', async (action) => {
  const { owner, slot, appointment } = await createBookedOwner(backend);
  await updateAppointment(backend, appointment, { status: 'NO_SHOW' });

  const { body } = await owner.post(`/appointments/${appointment.id}/${action}`, {
    slotStart: slot.start,
  });

  expect(body.code).toBe('APPOINTMENT_CLOSED');
});

test('owners are not notified of their own changes', async () => {
  const { owner, appointment } = await createBookedOwner(backend);

  await rescheduleTo(owner, appointment, await createSlot(backend));
  await owner.post(`/appointments/${appointment.id}/cancel`);

  expect(await listNotificationsOfKind(backend, owner, 'APPOINTMENT_CHANGED')).toEqual([]);
});
