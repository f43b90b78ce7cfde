import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { drawQuadrants } from '../../support/images';

// Required on use, so that expo-file-system loads after the native modules are installed.
const loadFileSystem = () => jest.requireActual('expo-file-system');

function writeCacheFile(directoryName, bytes) {
  const { File, Paths } = loadFileSystem();
  const file = new File(Paths.cache, directoryName, randomUUID());
  file.create({ intermediates: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export async function createPickerResult() {
  const uri = writeCacheFile('ImagePicker', await drawQuadrants().jpeg().toBuffer());
  return { canceled: false, assets: [{ uri, mimeType: 'image/jpeg' }] };
}

export const ExponentImagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(createPickerResult),
  getPendingResultAsync: jest.fn(async () => null),
};

async function renderImage(uri, transforms) {
  const { File } = loadFileSystem();
  let bytes = Buffer.from(await new File(uri).bytes());
  for (const transform of transforms) bytes = await transform(sharp(bytes)).png().toBuffer();
  const { width, height } = await sharp(bytes).metadata();

  async function saveAsync({ format, compress }) {
    const encoder = sharp(bytes).toFormat(format, { quality: Math.round(compress * 100) });
    return { width, height, uri: writeCacheFile('ImageManipulator', await encoder.toBuffer()) };
  }
  return { width, height, saveAsync, release: jest.fn() };
}

export const ExpoImageManipulator = {
  manipulate(uri) {
    const transforms = [];
    return {
      crop: ({ originX: left, originY: top, width, height }) =>
        transforms.push((image) => image.extract({ left, top, width, height })),
      resize: (size) => transforms.push((image) => image.resize({ ...size, fit: 'fill' })),
      rotate: (degrees) => transforms.push((image) => image.rotate(degrees)),
      renderAsync: () => renderImage(uri, transforms),
      release: jest.fn(),
    };
  },
};
