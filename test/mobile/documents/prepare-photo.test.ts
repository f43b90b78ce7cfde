import { WHOLE_IMAGE } from '../../../mobile/src/features/documents/capture/edit-box';
import { preparePhoto } from '../../../mobile/src/features/documents/capture/prepare-photo';

/** Prepares a photo with an editor whose files have `bytesPerPixel[format]` bytes per pixel. */
function prepareWithDensity(photo, bytesPerPixel) {
  const editor = {
    editImage: async (_uri, { size, format }) => ({
      ...size,
      format,
      uri: String(Math.round(size.width * size.height * bytesPerPixel[format])),
    }),
    readBytes: async (uri) => new Uint8Array(Number(uri)),
  };
  const source = { uri: 'photo', width: 4000, height: 3000, ...photo };
  return preparePhoto(editor, source, { quarterTurns: 0, crop: WHOLE_IMAGE });
}

test.each([
  [0.1, 2000],
  [0.2, 1600],
  [0.9, 1280],
])('a photo of %f bytes per pixel is sent %i pixels wide', async (jpeg, width) => {
  expect(await prepareWithDensity({}, { jpeg })).toMatchObject({ width, format: 'jpeg' });
});

test('a small photo is not enlarged', async () => {
  const size = { width: 640, height: 400 };

  expect(await prepareWithDensity(size, { jpeg: 0.1 })).toMatchObject(size);
});

test.each([
  [0.1, 'png'],
  [3, 'jpeg'],
])('a PNG of %f bytes per pixel is sent as %s', async (png, format) => {
  expect(await prepareWithDensity({ isPng: true }, { png, jpeg: 0.1 })).toMatchObject({ format });
});
