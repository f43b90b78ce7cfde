import { addDaysToDate, toIndiaDate } from '@vos/domain/values/india-time';
import { insertRow } from '../../../dev/database/insert-row';
import { generatePhone, signInCustomer } from '../customers';
import { createOwnedVehicle, createVehicle } from './vehicles';

/** The day in India that is `dayOffset` days after the server's today. */
export function getDay(backend, dayOffset) {
  return addDaysToDate(toIndiaDate(backend.clock.now()), dayOffset);
}

export function getSlotStart(backend, dayOffset, time = '10:00') {
  return new Date(`${getDay(backend, dayOffset)}T${time}+05:30`).toISOString();
}

export function createCentre(backend, fields = {}) {
  return insertRow(backend.staff, 'service_centres', {
    name: 'Tarang Service Baner',
    address: 'Baner Road',
    city: 'Pune',
    lat: 18.559,
    lng: 73.7868,
    phone: '+912000000201',
    ...fields,
  });
}

/** Returns the slot with `start` as an ISO string, as the API gives it. */
export async function createSlot(backend, fields = {}) {
  const slot = await insertRow(backend.staff, 'service_slots', {
    centre_id: fields.centre_id ?? (await createCentre(backend)).id,
    start: getSlotStart(backend, 3),
    capacity: 1,
    ...fields,
  });
  return { ...slot, start: slot.start.toISOString() };
}

export async function countBookedSeats(backend, slot) {
  const { rows } = await backend.staff.query(
    'SELECT booked FROM service_slots WHERE centre_id = $1 AND start = $2',
    [slot.centre_id, slot.start],
  );
  return rows[0].booked;
}

/** A signed-in customer with a linked `vehicle`. */
export async function signInOwner(backend, vehicleFields = {}) {
  const customer = await signInCustomer(backend);
  return { ...customer, vehicle: await createOwnedVehicle(backend, customer, vehicleFields) };
}

export function buildBookingBody(vehicle, slot, fields = {}) {
  return {
    vehicleId: vehicle.id,
    centreId: slot.centre_id,
    slotStart: slot.start,
    serviceType: 'PERIODIC',
    odometerKm: vehicle.odometer_km + 500,
    ...fields,
  };
}

export function bookSlot(owner, slot, fields, headers) {
  return owner.post('/appointments', buildBookingBody(owner.vehicle, slot, fields), headers);
}

/** Books as staff, whom the window does not bind. */
export async function createAppointment(backend, vehicle, { slot, ...fields } = {}) {
  const { centre_id, start } = slot ?? (await createSlot(backend));
  return insertRow(backend.staff, 'appointments', {
    vehicle_id: vehicle.id,
    centre_id,
    slot_start: start,
    service_type: 'PERIODIC',
    odometer_km: vehicle.odometer_km,
    ...fields,
  });
}

/** Takes a seat for a vehicle that no test customer owns. */
export async function occupySeat(backend, slot) {
  return createAppointment(
    backend,
    await createVehicle(backend, { registered_phone: generatePhone() }),
    { slot },
  );
}

export function updateAppointment(backend, appointment, fields) {
  const assignments = Object.keys(fields).map((column, index) => `${column} = $${index + 2}`);
  return backend.staff.query(`UPDATE appointments SET ${assignments.join()} WHERE id = $1`, [
    appointment.id,
    ...Object.values(fields),
  ]);
}

export function joinWaitingList(owner, slot, headers) {
  const body = {
    vehicleId: owner.vehicle.id,
    centreId: slot.centre_id,
    day: toIndiaDate(slot.start),
  };
  return owner.post('/waiting-list-entries', body, headers);
}

/** An owner who has booked a new slot through the API. */
export async function createBookedOwner(backend, slotFields) {
  const owner = await signInOwner(backend);
  const slot = await createSlot(backend, slotFields);
  return { owner, slot, appointment: (await bookSlot(owner, slot)).body };
}

export function rescheduleTo(owner, appointment, slot) {
  return owner.post(`/appointments/${appointment.id}/reschedule`, {
    centreId: slot.centre_id,
    slotStart: slot.start,
  });
}

/** Spreads centres named `Grid Centre 0001` onwards over India. */
export function addCentreGrid(backend, centreCount) {
  return backend.staff.query(
    `INSERT INTO service_centres (name, lat, lng, phone)
     SELECT 'Grid Centre ' || to_char(index, 'FM0000'), 9 + index % 40 * 0.55, 70 + index / 40 * 0.9, '+912000000201'
     FROM generate_series(1, $1::integer) AS index`,
    [centreCount],
  );
}
