import {
  bookSlot,
  countBookedSeats,
  createAppointment,
  createBookedOwner,
  createSlot,
  joinWaitingList,
  signInOwner,
  updateAppointment,
} from '../../support/builders/service';
import { createOwnedVehicle, createVehicle, resellVehicle } from '../../support/builders/vehicles';
import { generatePhone, signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

async function sellToNewCustomer(vehicle) {
  const buyer = await signInCustomer(backend);
  await resellVehicle(backend, vehicle, buyer.phone);
  await buyer.post('/bookings/link', { reference: vehicle.vin });
  return buyer;
}

async function readAppointmentRow({ id }) {
  return (await backend.staff.query('SELECT * FROM appointments WHERE id = $1', [id])).rows[0];
}

test("the service record follows a resold car, without the seller's notes", async () => {
  const seller = await signInOwner(backend);
  const { body: visit } = await bookSlot(seller, await createSlot(backend), {
    notes: 'Call my wife',
  });
  await updateAppointment(backend, visit, {
    status: 'COMPLETED',
    final_odometer_km: 12_600,
    work_done: 'Oil changed',
  });

  const buyer = await sellToNewCustomer(seller.vehicle);

  expect((await buyer.get(`/vehicles/${seller.vehicle.id}`)).body.serviceHistory).toMatchObject([
    { workDone: 'Oil changed' },
  ]);
  expect((await readAppointmentRow(visit)).notes).toBeNull();
  expect((await seller.get(`/appointments/${visit.id}`)).status).toBe(404);
});

test("a resale cancels the seller's live appointment and frees its seat", async () => {
  const { owner: seller, slot, appointment } = await createBookedOwner(backend);

  const buyer = await sellToNewCustomer(seller.vehicle);

  expect((await buyer.get(`/appointments/${appointment.id}`)).status).toBe(404);
  expect(await countBookedSeats(backend, slot)).toBe(0);
});

test('a resale by a seller who never linked the car cancels the appointment too', async () => {
  const vehicle = await createVehicle(backend, { registered_phone: generatePhone() });
  const appointment = await createAppointment(backend, vehicle);

  await sellToNewCustomer(vehicle);

  expect(await readAppointmentRow(appointment)).toMatchObject({
    status: 'CANCELLED',
    user_id: null,
  });
});

test('an appointment that staff booked appears once the owner links the car', async () => {
  const customer = await signInCustomer(backend);
  const vehicle = await createVehicle(backend, { registered_phone: customer.phone });
  const { id } = await createAppointment(backend, vehicle);

  await customer.post('/bookings/link', { reference: vehicle.vin });

  expect((await customer.get('/home')).body.appointments).toMatchObject([{ id }]);
});

test('deleting a customer frees the seat that their other car waits for, and erases the notes', async () => {
  const owner = await signInOwner(backend);
  const slot = await createSlot(backend);
  const { body: appointment } = await bookSlot(owner, slot, { notes: 'Call my wife' });
  await joinWaitingList({ ...owner, vehicle: await createOwnedVehicle(backend, owner) }, slot);

  await backend.admin.query('DELETE FROM users WHERE id = $1', [owner.id]);

  expect(await readAppointmentRow(appointment)).toMatchObject({
    status: 'CANCELLED',
    notes: null,
    user_id: null,
  });
  expect(await countBookedSeats(backend, slot)).toBe(0);
});
