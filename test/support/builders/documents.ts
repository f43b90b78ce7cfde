import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createApiClient } from '../api-client';
import { signInCustomer } from '../customers';
import { drawQuadrants } from '../images';
import { createLinkedBooking } from './bookings';

export async function createBuyer(backend) {
  const customer = await signInCustomer(backend);
  return { customer, booking: await createLinkedBooking(backend, customer) };
}

export async function uploadDocument(customer, booking, { type = 'PAN', image, key, boxes } = {}) {
  return customer.put(
    `/bookings/${booking.id}/documents/${type}?${new URLSearchParams(boxes && { boxes })}`,
    image ?? (await drawQuadrants().jpeg().toBuffer()),
    { 'content-type': 'image/jpeg', ...(key && { 'idempotency-key': key }) },
  );
}

/** Reviews the current version unless `version` names another. */
export function reviewDocument(backend, booking, { type = 'PAN', status, reason, version }) {
  return backend.staff.query(
    `UPDATE document_requirements
     SET status = $3, reject_reason = $4, reviewed_version = coalesce($5, version)
     WHERE booking_id = $1 AND type = $2`,
    [booking.id, type, status, reason, version],
  );
}

export function approveDocument(backend, booking, review = {}) {
  return reviewDocument(backend, booking, { status: 'APPROVED', ...review });
}

export function rejectDocument(backend, booking, review = {}) {
  return reviewDocument(backend, booking, { status: 'REJECTED', reason: 'Blurred', ...review });
}

export function viewDocument(backend, booking, { version = 1, staffName = 'Kavita Rao' } = {}) {
  return createApiClient(backend.url, backend.settings.STAFF_API_KEY).get(
    `/staff/bookings/${booking.id}/documents/PAN?version=${version}`,
    { 'staff-name': staffName },
  );
}

export async function readDocumentRow(backend, booking, type = 'PAN') {
  const { rows } = await backend.admin.query(
    'SELECT * FROM document_requirements WHERE booking_id = $1 AND type = $2',
    [booking.id, type],
  );
  return rows[0];
}

export function getStoredImagePath(backend, customer, booking, type = 'PAN') {
  return join(backend.settings.FILES_DIR, `docs/${customer.id}/${booking.id}/${type}.jpg`);
}

export function readStoredImage(backend, customer, booking, type) {
  return readFile(getStoredImagePath(backend, customer, booking, type));
}
