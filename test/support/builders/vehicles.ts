import { addDaysToDate, toIndiaDate } from '@vos/domain/values/india-time';
import { insertRow } from '../../../dev/database/insert-row';
import { createDealer, ensureModel } from './catalogue';

let vehicleCount = 0;

export function generateVin() {
  vehicleCount += 1;
  return `MAT7RG${String(vehicleCount).padStart(11, '0')}`;
}

export async function createVehicle(backend, fields) {
  return insertRow(backend.staff, 'vehicles', {
    vin: generateVin(),
    reg_no: `MH 12 TR ${String(vehicleCount).padStart(4, '0')}`,
    model: await ensureModel(backend, fields.model),
    variant: 'VX Manual',
    colour: 'Nilgiri Green',
    dealer_id: (await createDealer(backend)).id,
    delivered_on: addDaysToDate(toIndiaDate(backend.clock.now()), -200),
    odometer_km: 12_000,
    ...fields,
  });
}

export async function createOwnedVehicle(backend, customer, fields = {}) {
  const vehicle = await createVehicle(backend, { registered_phone: customer.phone, ...fields });
  await customer.post('/bookings/link', { reference: vehicle.vin });
  return vehicle;
}

export function resellVehicle(backend, vehicle, buyerPhone) {
  return backend.staff.query('UPDATE vehicles SET registered_phone = $2 WHERE id = $1', [
    vehicle.id,
    buyerPhone,
  ]);
}
