import { insertRow } from '../../../dev/database/insert-row';
import { generatePhone } from '../customers';
import { createDealer, ensureModel } from './catalogue';
import { generateVin } from './vehicles';

let bookingCount = 0;

export async function createBooking(backend, fields = {}) {
  bookingCount += 1;
  return insertRow(backend.staff, 'bookings', {
    booking_no: `BK-${500_000 + bookingCount}`,
    registered_phone: generatePhone(),
    customer_name: 'Asha Kulkarni',
    model: await ensureModel(backend, fields.model),
    variant: 'ZX Automatic',
    colour: 'Monsoon Blue',
    dealer_id: (await createDealer(backend)).id,
    amount_paid: 5_100_000,
    vin: generateVin(),
    ...fields,
  });
}

export async function createLinkedBooking(backend, customer, fields = {}) {
  const booking = await createBooking(backend, { registered_phone: customer.phone, ...fields });
  await customer.post('/bookings/link', { reference: booking.booking_no });
  return booking;
}

export async function moveBooking(backend, booking, stage) {
  const { rows } = await backend.staff.query(
    'UPDATE bookings SET stage = $2 WHERE id = $1 RETURNING *',
    [booking.id, stage],
  );
  return rows[0];
}

export function setEstimatedDate(backend, booking, etaDate, reason = null) {
  return backend.staff.query('UPDATE bookings SET eta_date = $2, eta_reason = $3 WHERE id = $1', [
    booking.id,
    etaDate,
    reason,
  ]);
}

export function addDeliveryUpdate(backend, booking, fields) {
  return insertRow(backend.staff, 'delivery_updates', {
    booking_id: booking.id,
    leg: 'FACTORY',
    ...fields,
  });
}
