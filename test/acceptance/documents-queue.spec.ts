import sharp from 'sharp';
import { documentStrings } from '../../mobile/src/features/documents/strings';
import { createLinkedBooking } from '../support/builders/bookings';
import { readDocumentRow, readStoredImage } from '../support/builders/documents';
import { signInCustomer } from '../support/customers';
import { drawNoise, drawQuadrants } from '../support/images';
import { openDocuments, submitPanCard } from './support/documents';
import { describeInBothLanguages, expect, test } from './support/fixtures';

let booking, uploadUrls;
test.beforeEach(async ({ phone, backend, customer }) => {
  booking = await createLinkedBooking(backend, customer);
  uploadUrls = [];
  phone.page.on('request', (request) => {
    if (request.url().includes('/documents/')) uploadUrls.push(request.url());
  });
  await openDocuments(phone, customer, booking);
});

test('of two photos queued offline, only the second is sent after a restart', async ({
  phone,
  backend,
  customer,
}) => {
  await phone.waitUntilStored('stageHistory');
  await phone.goOffline();
  await submitPanCard(phone, drawQuadrants(300).jpeg());
  await submitPanCard(phone, drawQuadrants(400).jpeg());

  await phone.launch({ screen: 'Documents', id: booking.id });
  await expect(phone.getText('Waiting to send')).toBeVisible();
  await phone.goOnline();

  await expect(phone.getText('Uploaded')).toBeVisible();
  const stored = await sharp(await readStoredImage(backend, customer, booking)).metadata();
  expect(stored.width).toBe(400);
});

test('after a sign-out, the next customer sends and sees nothing of a queued photo', async ({
  phone,
  backend,
}) => {
  const nextCustomer = await signInCustomer(backend);
  await createLinkedBooking(backend, nextCustomer);
  await phone.goOffline();
  await submitPanCard(phone, drawQuadrants().jpeg());

  await phone.goBack();
  await phone.getTab('Profile').click();
  await phone.getButton('Sign out').click();
  await expect(phone.getText(/^1 document photo has not been sent/)).toBeVisible();
  await phone.getButton('Yes, sign out').click();
  await phone.getButton('Send code').waitFor();
  await phone.goOnline();
  await phone.completeSignIn(nextCustomer);

  await expect(phone.getText('Upload 4 documents')).toBeVisible();
  expect(Object.keys(await phone.readStoredFiles()).join()).not.toContain('uploads/');
  expect(uploadUrls).toEqual([]);
});

test('a queued photo outlasts an expired session, and is sent after the next sign-in', async ({
  phone,
  backend,
  customer,
}) => {
  await phone.goOffline();
  await submitPanCard(phone, drawQuadrants().jpeg());
  await backend.admin.query('DELETE FROM sessions WHERE user_id = $1', [customer.id]);

  await phone.goOnline();
  await phone.completeSignIn(customer);

  await expect.poll(() => readDocumentRow(backend, booking)).toMatchObject({ status: 'UPLOADED' });
});

describeInBothLanguages((language) => {
  const t = documentStrings[language];

  test('an upload of over 10 s finishes in one attempt at 256 kbit/s', async ({
    phone,
    backend,
  }) => {
    const bytesPerSecond = 256_000 / 8;
    const session = await phone.page.context().newCDPSession(phone.page);
    await session.send('Network.enable');
    await session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 300,
      uploadThroughput: bytesPerSecond,
      downloadThroughput: bytesPerSecond,
    });

    await submitPanCard(phone, drawNoise(900, 800).jpeg({ quality: 95 }));

    await expect(phone.page.getByRole('progressbar', { name: t('status.SENDING') })).toContainText(
      /[1-8]\d%/,
    );
    const [byteCount] = Object.values(await phone.readStoredFiles()).filter(Number.isInteger);
    expect(byteCount / bytesPerSecond).toBeGreaterThan(10);
    await phone.auditScreen('documents-sending');
    await expect(phone.getText(t('status.UPLOADED'))).toBeVisible({ timeout: 40_000 });
    expect((await readDocumentRow(backend, booking)).status).toBe('UPLOADED');
    expect(uploadUrls).toHaveLength(1);
  });
});
