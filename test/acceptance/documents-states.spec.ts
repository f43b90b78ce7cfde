import { DOCUMENT_TYPES } from '@vos/domain/documents/requirements';
import { errors } from '@vos/domain/errors';
import { captureStrings } from '../../mobile/src/features/documents/capture/strings';
import { documentStrings } from '../../mobile/src/features/documents/strings';
import { commonStrings } from '../../mobile/src/i18n/common-strings';
import { createLinkedBooking, moveBooking } from '../support/builders/bookings';
import {
  approveDocument,
  rejectDocument,
  uploadDocument,
  viewDocument,
} from '../support/builders/documents';
import { drawQuadrants } from '../support/images';
import {
  choosePhoto,
  confirmCrop,
  confirmUpload,
  dragOnPhoto,
  drawCardPhoto,
  openDocuments,
  submitPanCard,
} from './support/documents';
import { describeInBothLanguages, expect, test } from './support/fixtures';

let booking;
test.beforeEach(async ({ phone, backend, customer }) => {
  booking = await createLinkedBooking(backend, customer);
  await openDocuments(phone, customer, booking);
});

test('with all four approved, the Documents step is complete', async ({
  phone,
  backend,
  customer,
}) => {
  for (const type of DOCUMENT_TYPES) {
    await uploadDocument(customer, booking, { type });
    await approveDocument(backend, booking, { type });
  }
  await expect(phone.getText('4 of 4 approved')).toBeVisible();

  await phone.launch({ screen: 'BookingDetail', id: booking.id });

  const step = phone.page.getByRole('listitem').filter({ hasText: 'Documents' });
  await expect(step.getByRole('img', { name: 'Done' })).toBeVisible();
});

describeInBothLanguages((language) => {
  const t = documentStrings[language];
  const translateCapture = captureStrings[language];

  async function retakePhoto(phone, condition) {
    await phone.getButton(translateCapture('retake')).click();
    await choosePhoto(phone, await (await drawCardPhoto(condition)).toBuffer());
  }

  test('every obstacle in a capture offers a way on, offline too', async ({ phone }) => {
    await phone.auditScreen('documents-missing');
    await phone.goOffline();

    await test.step('a denied camera leads to the settings', async () => {
      await phone.page.evaluate(() => localStorage.setItem('camera-permission', 'denied'));
      await phone.getButton(t('add.ID_PROOF')).click();
      await phone.getButton(translateCapture('takePhoto')).click();
      await expect(phone.getText(translateCapture('cameraDenied'))).toBeVisible();
      await phone.auditScreen('documents-denied');
      await phone.getButton(commonStrings[language]('openSettings')).click();
      await expect(phone.getSystemToast()).toContainText('settings');
    });

    await test.step('a file that is no image offers a retake', async () => {
      await choosePhoto(phone, Buffer.from('%PDF-1.7'));
      await expect(phone.getText(translateCapture('unreadableTitle'))).toBeVisible();
      await phone.auditScreen('documents-unreadable');
    });

    await test.step('a dark photo gets a warning', async () => {
      await retakePhoto(phone, 'dark');
      await confirmCrop(phone);
      await expect(phone.getText(translateCapture('fault.DARK'))).toBeVisible();
    });

    await test.step('a blurred photo gets a warning, and can still be sent', async () => {
      await retakePhoto(phone, 'defocused');
      await phone.getButton(translateCapture('rotate')).waitFor();
      await dragOnPhoto(phone, [0, 0], [0.15, 0.15]);
      await phone.auditScreen('documents-crop');
      await confirmCrop(phone);
      await expect(phone.getText(translateCapture('fault.BLURRED'))).toBeVisible();
      await phone.getButton(translateCapture('cover.digits')).click();
      await phone.getButton(translateCapture('cover.qrCode')).click();
      await phone.auditScreen('documents-preview');
      await confirmUpload(phone);
      await expect(phone.getText(t('status.WAITING'))).toBeVisible();
      await phone.auditScreen('documents-waiting');
    });
  });

  test('the screen follows what staff do', async ({ phone, backend, customer }) => {
    for (const type of DOCUMENT_TYPES) await uploadDocument(customer, booking, { type });

    await test.step('the customer sees who opened an image', async () => {
      await phone.getButton(t('viewsTitle')).click();
      await expect(phone.getText(t('viewsEmptyTitle'))).toBeVisible();
      await viewDocument(backend, booking, { staffName: 'Kavita Rao' });
      await expect(phone.getText('Kavita Rao')).toBeVisible();
      await phone.auditScreen('documents-views');
      await phone.goBack();
    });

    await test.step('reviews arrive live', async () => {
      await approveDocument(backend, booking, { type: 'ID_PROOF' });
      await rejectDocument(backend, booking, { reason: 'The name is cut off' });
      await expect(phone.getText('The name is cut off')).toBeVisible();
      await phone.auditScreen('documents-reviewed');
    });

    await test.step('a cancellation ends a queued photo and all uploading', async () => {
      await phone.goOffline();
      await submitPanCard(phone, drawQuadrants().jpeg());
      await moveBooking(backend, booking, 'CANCELLED');
      await phone.goOnline();
      await expect(phone.getText(t('refusedTitle'))).toBeVisible();
      await phone.auditScreen('documents-cancelled');
      await phone.getText(t('dismiss')).click();
      await expect(phone.getText(t('refusedTitle'))).toBeHidden();
      await expect(phone.getText(errors.DOCUMENTS_READ_ONLY[language])).toBeVisible();
      await expect(phone.getButton(t('reupload'))).toBeHidden();
    });
  });
});
