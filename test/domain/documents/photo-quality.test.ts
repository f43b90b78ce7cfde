import { generateSetPhoto, reducePhoto } from '../../../bench/photo-quality/photo-sets';
import { checkPhotoSample } from '../../../mobile/src/features/documents/capture/check-photo-sample';
import { drawQuadrants } from '../../support/images';

test.each([
  ['good', undefined],
  ['defocused', 'BLURRED'],
  ['shaken', 'BLURRED'],
  ['dark', 'DARK'],
])('the fault of a %s photo is %s', async (condition, expected) => {
  const faults = [];

  for (const index of [0, 1, 2]) {
    const photo = await generateSetPhoto('tuning', condition, index);
    faults.push(checkPhotoSample(await reducePhoto(photo, 'bilinear')));
  }

  expect(faults).toEqual([expected, expected, expected]);
});

test('an image too small to measure has no fault', async () => {
  expect(checkPhotoSample(await drawQuadrants(32, 32).jpeg().toBuffer())).toBeUndefined();
});
