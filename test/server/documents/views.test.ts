import {
  createBuyer,
  readStoredImage,
  uploadDocument,
  viewDocument,
} from '../../support/builders/documents';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

let customer, booking;
beforeEach(async () => {
  ({ customer, booking } = await createBuyer(backend));
  await uploadDocument(customer, booking);
});

async function listViewerNames() {
  const { body } = await customer.get(`/bookings/${booking.id}/document-views`);
  return body.items.map(({ staffName }) => staffName);
}

test('staff get the stored image', async () => {
  const { body } = await viewDocument(backend, booking);

  expect(body).toEqual(await readStoredImage(backend, customer, booking));
});

test('the customer sees who opened the image, newest first', async () => {
  await viewDocument(backend, booking, { staffName: 'Kavita Rao' });
  await viewDocument(backend, booking, { staffName: encodeURIComponent('सुनील वर्मा') });

  expect(await listViewerNames()).toEqual(['सुनील वर्मा', 'Kavita Rao']);
});

test.each(['', '%20', 'a%00b', 'x'.repeat(101)])(
  'the staff name "%s" gets no image',
  async (staffName) => {
    const { body } = await viewDocument(backend, booking, { staffName });

    expect(body).toMatchObject({ status: 400, detail: expect.stringContaining('staff-name') });
  },
);

test('a request for another version gets no image and records no view', async () => {
  const { body } = await viewDocument(backend, booking, { version: 2 });

  expect(body.code).toBe('DOCUMENT_VERSION_CHANGED');
  expect(await listViewerNames()).toEqual([]);
});

test('a MISSING document has no image', async () => {
  const otherBuyer = await createBuyer(backend);

  expect((await viewDocument(backend, otherBuyer.booking)).status).toBe(404);
});

test('a server without STAFF_API_KEY has no image route', async () => {
  const server = await backend.startAnotherServer({ STAFF_API_KEY: '' });

  const { status } = await viewDocument({ ...backend, url: server.url }, booking);
  await server.stop();

  expect(status).toBe(404);
});

test('a customer cannot download their own image', async () => {
  expect((await customer.get(`/bookings/${booking.id}/documents/PAN`)).status).toBe(404);
});
