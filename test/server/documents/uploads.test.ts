import { mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import {
  createBuyer,
  getStoredImagePath,
  readDocumentRow,
  readStoredImage,
  rejectDocument,
  uploadDocument,
} from '../../support/builders/documents';
import { drawQuadrants } from '../../support/images';
import { setUpBackend } from '../../support/set-up-backend';
import { waitUntil } from '../../support/wait-until';

const backend = setUpBackend();

test('a new booking has four MISSING documents', async () => {
  const { customer, booking } = await createBuyer(backend);

  const { body } = await customer.get(`/bookings/${booking.id}`);

  expect(body.documents.map(({ type, status }) => `${type} ${status}`)).toEqual([
    'ID_PROOF MISSING',
    'ADDRESS_PROOF MISSING',
    'PAN MISSING',
    'PHOTO MISSING',
  ]);
});

test('the file key is docs/{userId}/{bookingId}/{type}.jpg, whatever the case of the id', async () => {
  const { customer, booking } = await createBuyer(backend);

  await uploadDocument(customer, { id: booking.id.toUpperCase() });

  const row = await readDocumentRow(backend, booking);
  expect(row.file_key).toBe(`docs/${customer.id}/${booking.id}/PAN.jpg`);
});

test("only the server's system user can read the file or list its directory", async () => {
  const { customer, booking } = await createBuyer(backend);

  await uploadDocument(customer, booking);

  const path = getStoredImagePath(backend, customer, booking);
  expect((await stat(path)).mode & 0o777).toBe(0o600);
  expect((await stat(dirname(path))).mode & 0o777).toBe(0o700);
});

test('a new upload of a rejected document clears the reason and raises the version', async () => {
  const { customer, booking } = await createBuyer(backend);
  await uploadDocument(customer, booking);
  await rejectDocument(backend, booking);

  const { body } = await uploadDocument(customer, booking);

  expect(body).toEqual({ type: 'PAN', status: 'UPLOADED', rejectReason: null, version: 2 });
});

test.each(['first', 'second'])('a replay of the %s upload keeps a newer rejection', async (key) => {
  const { customer, booking } = await createBuyer(backend);
  for (const earlierKey of ['first', 'second']) {
    await uploadDocument(customer, booking, { key: earlierKey });
    await rejectDocument(backend, booking);
  }

  const { body } = await uploadDocument(customer, booking, { key });

  expect(body).toEqual({ type: 'PAN', status: 'REJECTED', rejectReason: 'Blurred', version: 2 });
});

test('concurrent requests with one key all succeed as one version', async () => {
  const { customer, booking } = await createBuyer(backend);

  const responses = await Promise.all(
    Array.from({ length: 6 }, () => uploadDocument(customer, booking, { key: 'same' })),
  );

  expect(responses.map(({ body }) => body.version)).toEqual([1, 1, 1, 1, 1, 1]);
});

test('of concurrent different uploads, the one that is accepted is the one stored', async () => {
  const { customer, booking } = await createBuyer(backend);
  const widths = [100, 110, 120, 130, 140, 150];
  const images = await Promise.all(widths.map((width) => drawQuadrants(width).jpeg().toBuffer()));

  const responses = await Promise.all(
    images.map((image) => uploadDocument(customer, booking, { image })),
  );

  const stored = await sharp(await readStoredImage(backend, customer, booking)).metadata();
  expect(widths.filter((_, index) => responses[index].status === 200)).toEqual([stored.width]);
});

test('a cancellation during the image work refuses the upload', async () => {
  const { customer, booking } = await createBuyer(backend);
  const blocker = await backend.admin.connect();
  await blocker.query('BEGIN');
  await blocker.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [customer.id]);
  const upload = uploadDocument(customer, booking);
  const blockedQuery = 'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))';
  await waitUntil(async () => (await blocker.query(blockedQuery)).rowCount);

  await blocker.query(`UPDATE bookings SET stage = 'CANCELLED' WHERE id = $1`, [booking.id]);
  await blocker.query('COMMIT');
  blocker.release();

  expect((await upload).body.code).toBe('DOCUMENTS_READ_ONLY');
});

test('a job deletes the temporary files that are over an hour old', async () => {
  const directory = join(backend.settings.FILES_DIR, 'incoming');
  const [abandonedName, recentName] = [61, 5].map(
    (minutes) => `${Date.now() - minutes * 60_000}-a`,
  );
  await mkdir(directory, { recursive: true });
  for (const name of [abandonedName, recentName]) await writeFile(join(directory, name), '');

  await backend.runTask('delete_abandoned_uploads');

  expect(await readdir(directory)).toEqual([recentName]);
});
