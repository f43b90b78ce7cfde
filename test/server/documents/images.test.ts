import { formatBoxes } from '@vos/domain/documents/box';
import fc from 'fast-check';
import sharp from 'sharp';
import { arbitraryBox } from '../../support/arbitrary-box';
import { createBuyer, readStoredImage, uploadDocument } from '../../support/builders/documents';
import {
  drawNoise,
  drawQuadrants,
  findBrightestValue,
  readQuadrants,
  UPRIGHT_QUADRANTS,
} from '../../support/images';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

async function storeImage(pipeline, boxes) {
  const { customer, booking } = await createBuyer(backend);
  await uploadDocument(customer, booking, { image: await pipeline.toBuffer(), boxes });
  return readStoredImage(backend, customer, booking);
}

function drawPlainImage(background, channels = 3) {
  return sharp({ create: { width: 32, height: 32, channels, background } });
}

test.each([
  [1, ['red', 'green', 'blue', 'yellow']],
  [2, ['green', 'red', 'yellow', 'blue']],
  [3, ['yellow', 'blue', 'green', 'red']],
  [4, ['blue', 'yellow', 'red', 'green']],
  [5, ['red', 'blue', 'green', 'yellow']],
  [6, ['blue', 'red', 'yellow', 'green']],
  [7, ['yellow', 'green', 'blue', 'red']],
  [8, ['green', 'yellow', 'red', 'blue']],
])('EXIF orientation %i is applied to the pixels', async (orientation, expected) => {
  const stored = await storeImage(drawQuadrants().withMetadata({ orientation }).jpeg());

  expect(await readQuadrants(stored)).toEqual(expected);
});

test.each([
  ['a progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['a Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg()],
  ['an interlaced palette PNG', (image) => image.png({ palette: true, progressive: true })],
  ['a 16-bit PNG', (image) => image.toColourspace('rgb16').png()],
  [
    'a 16-bit PNG with a profile',
    (image) => image.toColourspace('rgb16').withIccProfile('p3').png(),
  ],
])('%s keeps its colours', async (_name, encodeImage) => {
  const stored = await storeImage(encodeImage(drawQuadrants()));

  expect(await readQuadrants(stored)).toEqual(UPRIGHT_QUADRANTS);
});

test('a CMYK JPEG keeps its colours, within the gamut of print', async () => {
  const stored = await storeImage(drawQuadrants().toColourspace('cmyk').jpeg());

  expect(await readQuadrants(stored, 45)).toEqual(UPRIGHT_QUADRANTS);
});

test('a greyscale PNG is stored as an sRGB JPEG', async () => {
  const stored = await storeImage(drawPlainImage('grey').toColourspace('b-w').png());

  expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', space: 'srgb' });
});

test('a PNG of linear values is converted to the gamma of sRGB', async () => {
  const png = await drawPlainImage('rgb(128, 128, 128)').png().toBuffer();
  const linearGammaChunk = Buffer.from('0000000467414d41000186a031e8965f', 'hex');
  const headerLength = 33;
  const parts = [png.subarray(0, headerLength), linearGammaChunk, png.subarray(headerLength)];

  const stored = await storeImage({ toBuffer: () => Buffer.concat(parts) });

  expect((await readQuadrants(stored))[0]).toBe('186,186,186');
});

test('transparency becomes white', async () => {
  const stored = await storeImage(drawPlainImage('#00000000', 4).png());

  expect(await readQuadrants(stored)).toEqual(['white', 'white', 'white', 'white']);
});

test('no metadata is stored', async () => {
  const exif = { IFD0: { Make: 'Phone' }, IFD3: { GPSLatitude: '18/1 31/1 0/1' } };

  const stored = await storeImage(drawQuadrants().withExif(exif).withIccProfile('p3').jpeg());

  const metadata = await sharp(stored).metadata();
  expect(['exif', 'icc', 'xmp', 'iptc'].filter((name) => name in metadata)).toEqual([]);
});

test.each([
  [4000, 3000, 2000, 1500],
  [1000, 4000, 500, 2000],
  [320, 200, 320, 200],
])('%i × %i pixels are stored as %i × %i', async (sentWidth, sentHeight, width, height) => {
  const stored = await storeImage(drawQuadrants(sentWidth, sentHeight).jpeg());

  expect(await sharp(stored).metadata()).toMatchObject({ width, height });
});

test('an image that grows when encoded again is still stored within 2,000,000 bytes', async () => {
  const stored = await storeImage(drawNoise(2000, 2000).jpeg({ quality: 60 }));

  expect(stored.length).toBeLessThanOrEqual(2_000_000);
});

test('every stored pixel under a box is black, at any size and orientation', async () => {
  const arbitrarySide = fc.integer({ min: 20, max: 2300 });
  const property = fc.asyncProperty(
    fc.tuple(arbitrarySide, arbitrarySide),
    fc.integer({ min: 1, max: 8 }),
    fc.array(arbitraryBox, { minLength: 1, maxLength: 3 }),
    async (size, orientation, boxes) => {
      const image = drawQuadrants(...size).withMetadata({ orientation });

      const stored = await storeImage(image.jpeg(), formatBoxes(boxes));

      for (const box of boxes) expect(await findBrightestValue(stored, box)).toBe(0);
    },
  );
  await fc.assert(property, { numRuns: 15 });
});

test('a box leaves the rest of the image as it was', async () => {
  const stored = await storeImage(drawQuadrants().jpeg(), '500,0,1000,500');

  expect(await readQuadrants(stored)).toEqual(['red', 'black', 'blue', 'yellow']);
});
