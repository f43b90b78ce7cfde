import sharp from 'sharp';
import { generateSetPhoto } from '../../../bench/photo-quality/photo-sets';
import { captureStrings } from '../../../mobile/src/features/documents/capture/strings';
import { documentStrings } from '../../../mobile/src/features/documents/strings';

export async function openDocuments(phone, customer, booking) {
  await phone.launch({ screen: 'Documents', id: booking.id });
  await phone.completeSignIn(customer);
  await phone.getText(documentStrings[phone.language]('name.PAN')).waitFor();
}

/** A sharp pipeline of a generated card that is `good`, `defocused`, `shaken` or `dark`. */
export async function drawCardPhoto(condition) {
  const { pixels, raw } = await generateSetPhoto('tuning', condition, 3);
  return sharp(pixels, { raw }).jpeg();
}

/** Answers the open source sheet with `buffer`. */
export async function choosePhoto(phone, buffer, { source = 'openGallery', type = 'jpeg' } = {}) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(captureStrings[phone.language](source)).click();
  await (await chooser).setFiles({ name: `photo.${type}`, mimeType: `image/${type}`, buffer });
}

export async function confirmCrop(phone) {
  const t = captureStrings[phone.language];
  await phone.getButton(t('next')).click();
  await phone.getText(t('previewTitle')).waitFor();
}

export async function confirmUpload(phone) {
  const t = captureStrings[phone.language];
  await phone.getButton(new RegExp(`^(${t('upload')}|${t('uploadAnyway')})$`)).click();
  await phone.getText(documentStrings[phone.language]('name.PAN')).waitFor();
}

/** From the Documents screen and back to it, with no crop. */
export async function submitPanCard(phone, pipeline, options) {
  await phone.getText(documentStrings[phone.language]('name.PAN')).click();
  await choosePhoto(phone, await pipeline.toBuffer(), options);
  await confirmCrop(phone);
  await confirmUpload(phone);
}

/** `from` and `to` are `[x, y]` in fractions of the photo as it is shown. */
export async function dragOnPhoto({ page, language }, from, to) {
  const photo = page.getByLabel(captureStrings[language]('photoLabel')).filter({ visible: true });
  const { x, y, width, height } = await photo.boundingBox();
  await page.mouse.move(x + from[0] * width, y + from[1] * height);
  await page.mouse.down();
  await page.mouse.move(x + to[0] * width, y + to[1] * height, { steps: 3 });
  await page.mouse.up();
}
