import { createLinkedBooking, moveBooking } from './bookings';

/** Moves a new booking of `customer` to `stage`, and returns the inbox entry that this causes. */
export async function createNotification(backend, customer, stage = 'ALLOTTED') {
  await moveBooking(backend, await createLinkedBooking(backend, customer), stage);
  return (await customer.get('/notifications')).body.items[0];
}
