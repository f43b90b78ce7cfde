import sharp from 'sharp';
import { createLinkedBooking } from '../support/builders/bookings';
import {
  readDocumentRow,
  readStoredImage,
  rejectDocument,
  uploadDocument,
} from '../support/builders/documents';
import {
  drawNoise,
  drawQuadrants,
  findBrightestValue,
  readQuadrants,
  UPRIGHT_QUADRANTS,
} from '../support/images';
import {
  choosePhoto,
  confirmCrop,
  confirmUpload,
  dragOnPhoto,
  openDocuments,
  submitPanCard,
} from './support/documents';
import { expect, test } from './support/fixtures';

let booking;
test.beforeEach(async ({ phone, backend, customer }) => {
  booking = await createLinkedBooking(backend, customer);
  await openDocuments(phone, customer, booking);
});

test('acceptance check 4: a rejected PAN card is re-uploaded from a 12-megapixel photo', async ({
  phone,
  backend,
  customer,
}) => {
  await uploadDocument(customer, booking);
  await rejectDocument(backend, booking, { reason: 'Blurred' });
  await expect(phone.getText('Blurred')).toBeVisible();
  const photo = await drawNoise(1000, 750).resize(4000, 3000).jpeg().toBuffer();
  expect(photo.length).toBeGreaterThan(2_000_000);

  await phone.getButton('Re-upload').click();
  await choosePhoto(phone, photo, { source: 'takePhoto' });
  await confirmCrop(phone);
  await confirmUpload(phone);

  await expect(phone.getText('Uploaded')).toBeVisible();
  await expect(phone.getText('Blurred')).toBeHidden();
  const row = await readDocumentRow(backend, booking);
  expect(row).toMatchObject({ status: 'UPLOADED', reject_reason: null, version: 2 });
  expect((await readStoredImage(backend, customer, booking)).length).toBeLessThanOrEqual(2_000_000);
});

test('the stored pixels under a dragged box are black after a crop and a rotation', async ({
  phone,
  backend,
  customer,
}) => {
  // Upright it is 600 × 1000, with blue and red above yellow and green.
  const photo = drawQuadrants(1000, 600).withMetadata({ orientation: 6 }).jpeg();
  await phone.getButton('Add ID proof').click();
  await choosePhoto(phone, await photo.toBuffer());

  await dragOnPhoto(phone, [1, 1], [1, 0.5]);
  await phone.getButton('Rotate').click();
  await confirmCrop(phone);
  await dragOnPhoto(phone, [0.9, 0.9], [0.6, 0.6]);
  await confirmUpload(phone);

  await expect(phone.getText('Uploaded')).toBeVisible();
  const stored = await readStoredImage(backend, customer, booking, 'ID_PROOF');
  expect(await readQuadrants(stored)).toEqual(['blue', 'blue', 'red', 'black']);
  // A drag's position is known to one screen pixel.
  expect(await findBrightestValue(stored, { left: 605, top: 605, right: 895, bottom: 895 })).toBe(
    0,
  );
});

test('a box is added and placed without dragging', async ({ phone, backend, customer }) => {
  await phone.getText('Address proof').click();
  await choosePhoto(phone, await drawQuadrants(1000, 600).jpeg().toBuffer());
  await confirmCrop(phone);

  for (const name of ['Cover digits', 'Move up', 'Make wider'])
    await phone.getButton(name).press('Enter');
  await expect(phone.getText('Covers 26–61% from the left and 70–84% from the top')).toBeVisible();
  await confirmUpload(phone);

  await expect(phone.getText('Uploaded')).toBeVisible();
  const stored = await readStoredImage(backend, customer, booking, 'ADDRESS_PROOF');
  expect(await findBrightestValue(stored, { left: 260, top: 700, right: 610, bottom: 840 })).toBe(
    0,
  );
});

test("a PNG's transparency is stored as white", async ({ phone, backend, customer }) => {
  const opaqueHalf = await drawQuadrants().png().toBuffer();
  const png = sharp(opaqueHalf).extend({ right: 320, background: 'transparent' }).png();

  await submitPanCard(phone, png, { type: 'png' });

  await expect(phone.getText('Uploaded')).toBeVisible();
  const [, topRight] = await readQuadrants(await readStoredImage(backend, customer, booking));
  expect(topRight).toBe('white');
});

test('a capture resumes after the app is killed while the camera is open', async ({
  phone,
  backend,
  customer,
}) => {
  const photo = await drawQuadrants().jpeg().toBuffer();
  await phone.getText('PAN card').click();
  await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.getButton('Take a photo').click(),
  ]);

  await phone.page.evaluate(
    (base64) => localStorage.setItem('pending-photo', `data:image/jpeg;base64,${base64}`),
    photo.toString('base64'),
  );
  await phone.launch();
  await confirmCrop(phone);
  await confirmUpload(phone);

  await expect(phone.getText('Uploaded')).toBeVisible();
  const stored = await readStoredImage(backend, customer, booking);
  expect(await readQuadrants(stored)).toEqual(UPRIGHT_QUADRANTS);
});
