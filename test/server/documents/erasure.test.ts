import { runTransaction } from '@vos/server/db/database';
import { eraseCustomerDocuments } from '@vos/server/features/documents/erase-customer-documents';
import { existsSync } from 'node:fs';
import { moveBooking } from '../../support/builders/bookings';
import {
  approveDocument,
  createBuyer,
  getStoredImagePath,
  readDocumentRow,
  rejectDocument,
  uploadDocument,
  viewDocument,
} from '../../support/builders/documents';
import { signInCustomer } from '../../support/customers';
import { waitForJobs } from '../../support/jobs';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

let customer, booking;
beforeEach(async () => {
  ({ customer, booking } = await createBuyer(backend));
  await uploadDocument(customer, booking);
  await approveDocument(backend, booking);
});

async function eraseDocuments() {
  await runTransaction(backend.server.context.db, (tx) => eraseCustomerDocuments(tx, customer.id));
  await waitForJobs(backend);
}

async function moveBookingToNewAccount() {
  const successor = await signInCustomer(backend);
  await backend.staff.query('UPDATE bookings SET registered_phone = $2 WHERE id = $1', [
    booking.id,
    successor.phone,
  ]);
  await successor.post('/bookings/link', { reference: booking.booking_no });
  return successor;
}

test("erasure deletes the customer's images and nobody else's", async () => {
  const other = await createBuyer(backend);
  await uploadDocument(other.customer, other.booking);

  await eraseDocuments();

  expect(existsSync(getStoredImagePath(backend, customer, booking))).toBe(false);
  expect(existsSync(getStoredImagePath(backend, other.customer, other.booking))).toBe(true);
});

test.each([
  ['ALLOTTED', 'MISSING'],
  ['DELIVERED', 'APPROVED'],
  ['CANCELLED', 'APPROVED'],
])('erasure leaves an approved document of a booking at %s as %s', async (stage, status) => {
  await moveBooking(backend, booking, stage);

  await eraseDocuments();

  expect(await readDocumentRow(backend, booking)).toMatchObject({ status, file_key: null });
});

test('erasure reaches a booking that has moved to another account', async () => {
  await moveBookingToNewAccount();

  await eraseDocuments();

  expect((await readDocumentRow(backend, booking)).status).toBe('MISSING');
});

test("an upload from a booking's new account deletes the image that it replaces", async () => {
  const successor = await moveBookingToNewAccount();
  await rejectDocument(backend, booking);

  await uploadDocument(successor, booking);

  expect(existsSync(getStoredImagePath(backend, customer, booking))).toBe(false);
});

test("a booking's new account does not see who opened the previous account's images", async () => {
  await viewDocument(backend, booking);

  const successor = await moveBookingToNewAccount();

  expect((await successor.get(`/bookings/${booking.id}/document-views`)).body.items).toEqual([]);
});
