import { createLinkedBooking } from '../../support/builders/bookings';
import { uploadDocument, viewDocument } from '../../support/builders/documents';
import { signInCustomer } from '../../support/customers';

export async function addFixtures(backend) {
  const customer = await signInCustomer(backend);
  const booking = await createLinkedBooking(backend, customer, { booking_no: 'BK-240131' });
  await uploadDocument(customer, booking, { type: 'PAN' });
  await uploadDocument(customer, booking, { type: 'PHOTO' });
  await viewDocument(backend, booking);
}
