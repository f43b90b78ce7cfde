import { signInCustomer, subscribeToPushes } from '../customers';
import { addDeliveryUpdate, createLinkedBooking } from './bookings';
import { rejectDocument, uploadDocument, viewDocument } from './documents';
import { confirmEmail } from './profile';
import { createRoadsideRequest, updateRoadsideRequest } from './roadside';
import { buildBookingBody, createSlot } from './service';
import { buyPlan, createVehicleWithPlan } from './warranty';

let customerCount = 0;

/** A customer who has used every feature. Each value in `details` is unique to this customer. */
export async function createCustomerWithHistory(backend) {
  customerCount += 1;
  const details = {
    name: `Meera ${customerCount} Iyer`,
    email: `meera${customerCount}@example.com`,
    pushToken: `ExponentPushToken[meera${customerCount}]`,
    notes: `Collect it from flat ${customerCount}B`,
    landmark: `Behind gate ${customerCount} of the temple`,
    lat: Number(`18.7${customerCount}531`),
    lng: Number(`73.4${customerCount}279`),
  };
  const { name, email, pushToken, notes, ...location } = details;
  const customer = await signInCustomer(backend);
  await customer.patch('/me', { name });
  await confirmEmail(backend, customer, email);
  await subscribeToPushes(backend, customer, pushToken);

  const booking = await createLinkedBooking(backend, customer);
  await addDeliveryUpdate(backend, booking, { leg: 'CUSTOMER', lat: 18.52043, lng: 73.85674 });
  await uploadDocument(customer, booking);
  await viewDocument(backend, booking);
  await rejectDocument(backend, booking);

  const { vehicle, order } = await createVehicleWithPlan(backend, customer);
  const purchase = await buyPlan(backend, customer, order);
  const slot = await createSlot(backend);
  await customer.post('/appointments', buildBookingBody(vehicle, slot, { notes }));
  const request = await createRoadsideRequest(customer, vehicle, location);
  await updateRoadsideRequest(backend, request, { status: 'RESOLVED' });

  return { customer, details, booking, vehicle, slot, purchase };
}
