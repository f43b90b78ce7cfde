import { once } from 'node:events';
import { readdir, writeFile, mkdir } from 'node:fs/promises';
import { request } from 'node:http';
import { dirname, join } from 'node:path';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { moveBooking } from '../../support/builders/bookings';
import {
  approveDocument,
  createBuyer,
  getStoredImagePath,
  readDocumentRow,
  readStoredImage,
  rejectDocument,
  uploadDocument,
} from '../../support/builders/documents';
import { drawNoise, drawQuadrants } from '../../support/images';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

async function createRejectedBuyer() {
  const { customer, booking } = await createBuyer(backend);
  await uploadDocument(customer, booking);
  await rejectDocument(backend, booking);
  const readState = async () => ({
    row: await readDocumentRow(backend, booking),
    image: await readStoredImage(backend, customer, booking),
    temporaryFiles: await readdir(join(backend.settings.FILES_DIR, 'incoming')),
  });
  return { customer, booking, readState };
}

function startUpload(customer, booking, contentLength) {
  return request(`${backend.url}/bookings/${booking.id}/documents/PAN`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${customer.token}`,
      'content-type': 'image/jpeg',
      'content-length': contentLength,
    },
  });
}

async function truncateImage(pipeline) {
  const image = await pipeline.toBuffer();
  return image.subarray(0, Math.floor(image.length * 0.9));
}

function drawOversizeImage() {
  const create = { width: 5001, height: 5000, channels: 3, background: 'white' };
  return sharp({ create }).jpeg().toBuffer();
}

test.each([
  ['a PDF', 'IMAGE_FORMAT_UNSUPPORTED', () => Buffer.from('%PDF-1.7\n')],
  ['a WebP image', 'IMAGE_FORMAT_UNSUPPORTED', () => drawQuadrants().webp().toBuffer()],
  ['an empty body', 'IMAGE_EMPTY', () => Buffer.alloc(0)],
  ['a JPEG signature alone', 'IMAGE_CORRUPT', () => Buffer.from('ffd8ff', 'hex')],
  ['a truncated JPEG', 'IMAGE_CORRUPT', () => truncateImage(drawNoise(200, 200).jpeg())],
  [
    'a truncated progressive JPEG',
    'IMAGE_CORRUPT',
    () => truncateImage(drawNoise(200, 200).jpeg({ progressive: true })),
  ],
  ['a truncated PNG', 'IMAGE_CORRUPT', () => truncateImage(drawNoise(200, 200).png())],
  ['an image over 25 megapixels', 'IMAGE_TOO_MANY_PIXELS', drawOversizeImage],
])('%s is refused as %s and changes nothing', async (_name, code, createImage) => {
  const { customer, booking, readState } = await createRejectedBuyer();
  const stateBefore = await readState();

  const response = await uploadDocument(customer, booking, { image: await createImage() });

  expect(response.body.code).toBe(code);
  expect(await readState()).toEqual(stateBefore);
});

test('a body over 2 MiB is refused before it is sent', async () => {
  const { customer, booking } = await createBuyer(backend);
  const upload = startUpload(customer, booking, 2 * 1024 * 1024 + 1);

  upload.flushHeaders();

  const [response] = await once(upload, 'response');
  expect(await json(response)).toMatchObject({ status: 413, code: 'BODY_TOO_LARGE' });
  upload.destroy();
});

test('a connection that ends before the last byte changes nothing', async () => {
  const { customer, booking, readState } = await createRejectedBuyer();
  const stateBefore = await readState();
  const image = await drawNoise(100, 100).jpeg().toBuffer();
  const upload = startUpload(customer, booking, image.length + 1);

  upload.write(image, () => upload.socket.end());
  await once(upload, 'close').catch(() => undefined);

  expect(await readState()).toEqual(stateBefore);
});

test('a failure to store the file leaves the row as it was', async () => {
  const { customer, booking } = await createBuyer(backend);
  const bookingDirectory = dirname(getStoredImagePath(backend, customer, booking));
  await mkdir(dirname(bookingDirectory), { recursive: true });
  await writeFile(bookingDirectory, 'a file where the directory belongs');

  const response = await uploadDocument(customer, booking);

  expect(response.status).toBe(500);
  expect(await readDocumentRow(backend, booking)).toMatchObject({ status: 'MISSING', version: 0 });
});

test('an invalid box refuses the upload instead of storing it uncovered', async () => {
  const { customer, booking } = await createBuyer(backend);

  const response = await uploadDocument(customer, booking, { boxes: '0,0,10,10;500,0,400,100' });

  expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('boxes') });
});

test.each([
  ['DOCUMENT_IN_REVIEW', (customer, booking) => uploadDocument(customer, booking)],
  ['DOCUMENT_ALREADY_APPROVED', (_customer, booking) => approveDocument(backend, booking)],
  ['DOCUMENTS_READ_ONLY', (_customer, booking) => moveBooking(backend, booking, 'CANCELLED')],
])('%s refuses a valid image and changes nothing', async (code, closeDocument) => {
  const { customer, booking, readState } = await createRejectedBuyer();
  await closeDocument(customer, booking);
  const stateBefore = await readState();
  const image = await drawNoise(50, 50).jpeg().toBuffer();

  const response = await uploadDocument(customer, booking, { image });

  expect(response.body).toMatchObject({ status: 409, code });
  expect(await readState()).toEqual(stateBefore);
});

test('a customer gets 60 refused images an hour', async () => {
  const { customer, booking } = await createBuyer(backend);
  const statuses = [];

  for (let count = 0; count < 61; count += 1)
    statuses.push((await uploadDocument(customer, booking, { image: Buffer.from('x') })).status);

  expect(statuses.slice(-2)).toEqual([415, 429]);
});
