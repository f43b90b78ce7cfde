import { DOCUMENT_TYPES } from '@vos/domain/documents/requirements';
import { documentPanels } from '../../../dev/desk/panels/documents';
import { moveBooking } from '../../support/builders/bookings';
import {
  approveDocument,
  createBuyer,
  readDocumentRow,
  rejectDocument,
  reviewDocument,
  uploadDocument,
} from '../../support/builders/documents';
import { subscribeToPushes } from '../../support/customers';
import { waitForJobs } from '../../support/jobs';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

let customer, booking;
beforeEach(async () => {
  ({ customer, booking } = await createBuyer(backend));
  await uploadDocument(customer, booking);
});

test('a review of a replaced version is refused', async () => {
  await rejectDocument(backend, booking);
  await uploadDocument(customer, booking);

  await expect(approveDocument(backend, booking, { version: 1 })).rejects.toThrow(
    'PAN is at version 2, but version 1 was reviewed',
  );
});

describe('a review that names no version', () => {
  const approveWithoutVersion = () =>
    backend.staff.query(
      `UPDATE document_requirements SET status = 'APPROVED' WHERE booking_id = $1 AND type = 'PAN' RETURNING reviewed_version`,
      [booking.id],
    );

  test('applies to the only upload', async () => {
    expect((await approveWithoutVersion()).rows).toEqual([{ reviewed_version: 1 }]);
  });

  test('is refused after a second upload', async () => {
    await rejectDocument(backend, booking);
    await uploadDocument(customer, booking);

    await expect(approveWithoutVersion()).rejects.toThrow('A review sets reviewed_version');
  });
});

test.each([
  [{ status: 'REJECTED', reason: '  ' }, 'has a reject_reason'],
  [{ status: 'MISSING' }, 'A review sets status to APPROVED or REJECTED'],
  [{ status: 'APPROVED', type: 'PHOTO' }, 'PHOTO has no image to review'],
])('the review %j is refused with the reason', async (review, expectedMessage) => {
  await expect(reviewDocument(backend, booking, review)).rejects.toThrow(expectedMessage);
});

test("a cancelled booking's documents cannot be reviewed", async () => {
  await moveBooking(backend, booking, 'CANCELLED');

  await expect(rejectDocument(backend, booking)).rejects.toThrow('documents are read-only');
});

test('an approval after a rejection clears the reason', async () => {
  await rejectDocument(backend, booking);

  await approveDocument(backend, booking, { reason: 'Blurred' });

  expect((await readDocumentRow(backend, booking)).reject_reason).toBeNull();
});

test('approving all four documents does not move the stage', async () => {
  for (const type of DOCUMENT_TYPES) {
    await uploadDocument(customer, booking, { type });
    await approveDocument(backend, booking, { type });
  }

  expect((await customer.get(`/bookings/${booking.id}`)).body.stage).toBe('BOOKED');
});

test('a rejection is pushed once, even if its reason is edited', async () => {
  const listPushes = await subscribeToPushes(backend, customer);

  await rejectDocument(backend, booking);
  await rejectDocument(backend, booking, { reason: 'Blurred at the top' });
  await waitForJobs(backend);

  expect(listPushes()).toMatchObject([
    { title: 'Re-upload your PAN card', data: { screen: 'Documents', id: booking.id } },
  ]);
});

test('the push does not hold the reason', async () => {
  const listPushes = await subscribeToPushes(backend, customer);

  await rejectDocument(backend, booking, { reason: 'Name differs' });
  await waitForJobs(backend);

  expect(JSON.stringify(listPushes()[0])).not.toContain('Name differs');
});

test.each([
  'UPDATE document_requirements SET version = 9',
  `UPDATE document_requirements SET file_key = 'docs/other.jpg'`,
  'DELETE FROM document_requirements',
  'DELETE FROM document_views',
])('the staff role may not run: %s', async (statement) => {
  await expect(backend.staff.query(statement)).rejects.toThrow('permission denied');
});

test.each([
  ['Approve', [], 'APPROVED'],
  ['Reject', ['Blurred'], 'REJECTED'],
])("the desk's %s action reviews the listed row", async (label, values, expectedStatus) => {
  const [{ listSql, actions }] = documentPanels;
  const { rows } = await backend.staff.query(listSql);
  const row = rows.find(({ title }) => title.includes(booking.booking_no));
  const { sql } = actions.find((action) => action.label === label);

  await backend.staff.query(sql, [row.id, ...values]);

  expect((await readDocumentRow(backend, booking)).status).toBe(expectedStatus);
});
