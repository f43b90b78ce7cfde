import { toPixelRectangle, type Box } from '@vos/domain/documents/box';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_SIDE,
  MAX_UPLOAD_PIXELS,
} from '@vos/domain/documents/image-limits';
import pLimit from 'p-limit';
import sharp, { type Metadata, type OutputInfo, type Sharp } from 'sharp';
import { ApiError } from '../../http/api-error';

const FILE_SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];
const PNG_GAMMA_CHUNK_HEADER = Buffer.from('\0\0\0\x04gAMA');
const PNG_GAMMA_OF_SRGB = 45_455;
const JPEG_QUALITIES = [82, 65, 45, 25, 10];
const JPEG_BLOCK_SIZE = 8;

// sharp shares libuv's four threads with file and DNS calls, which must not wait behind images.
const MAX_CONCURRENT_IMAGES = 2;
const MAX_WAITING_IMAGES = 64;

interface Bitmap {
  data: Buffer;
  info: OutputInfo;
}

/** Converts an upload to an upright sRGB JPEG without metadata, in which `boxes` are black. */
export type ImageNormalizer = (upload: Buffer | undefined, boxes: Box[]) => Promise<Buffer>;

function refuseCorruptImage(): never {
  throw new ApiError('IMAGE_CORRUPT');
}

/** The signature is checked first, so that none of libvips's other decoders parses an upload. */
async function readHeader(upload: Buffer): Promise<Metadata> {
  if (!FILE_SIGNATURES.some((signature) => signature.equals(upload.subarray(0, signature.length))))
    throw new ApiError('IMAGE_FORMAT_UNSUPPORTED');

  const header = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuseCorruptImage);
  if (header.width * header.height > MAX_UPLOAD_PIXELS) throw new ApiError('IMAGE_TOO_MANY_PIXELS');
  return header;
}

/** libvips ignores a PNG's gAMA chunk, which leaves an image of linear values too dark. */
function correctPngGamma(image: Sharp, png: Buffer): void {
  const chunkOffset = png.subarray(0, png.indexOf('IDAT')).indexOf(PNG_GAMMA_CHUNK_HEADER);
  if (chunkOffset < 0) return;
  const correction =
    png.readUInt32BE(chunkOffset + PNG_GAMMA_CHUNK_HEADER.length) / PNG_GAMMA_OF_SRGB;
  // sharp accepts a gamma from 1 to 3.
  if (correction > 1.01 && correction <= 3) image.gamma(1, correction);
}

function decodeImage(upload: Buffer, { format, hasProfile }: Metadata): Promise<Bitmap> {
  // Some phone cameras write JPEGs that decode with warnings, which sharp refuses by default.
  const image = sharp(upload, { failOn: 'error', autoOrient: true })
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  // Without this, sharp leaves a 16-bit image that has a profile in Display P3.
  if (hasProfile) image.withIccProfile('srgb', { attach: false });
  else if (format === 'png') correctPngGamma(image, upload);
  return image.raw().toBuffer({ resolveWithObject: true }).catch(refuseCorruptImage);
}

/** Fills whole JPEG blocks, since a partly black block would not stay black when compressed. */
function fillBox({ data, info }: Bitmap, box: Box): void {
  const { x, y, width, height } = toPixelRectangle(box, info, JPEG_BLOCK_SIZE);
  for (let row = y; row < y + height; row += 1) {
    const offset = (row * info.width + x) * info.channels;
    data.fill(0, offset, offset + width * info.channels);
  }
}

async function encodeJpeg({ data, info: { width, height, channels } }: Bitmap): Promise<Buffer> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await sharp(data, { raw: { width, height, channels } })
      .jpeg({ quality, chromaSubsampling: '4:4:4' })
      .toBuffer();
    if (jpeg.length <= MAX_IMAGE_BYTES) return jpeg;
  }
  throw new ApiError('BODY_TOO_LARGE');
}

export function createImageNormalizer(): ImageNormalizer {
  // One thread per image, and no cache: an upload is decoded once and must not stay in memory.
  sharp.concurrency(1);
  sharp.cache(false);
  const limitConcurrency = pLimit(MAX_CONCURRENT_IMAGES);

  return async (upload, boxes) => {
    if (!upload?.length) throw new ApiError('IMAGE_EMPTY');
    const header = await readHeader(upload);
    if (limitConcurrency.pendingCount >= MAX_WAITING_IMAGES)
      throw new ApiError('SERVICE_UNAVAILABLE');

    return limitConcurrency(async () => {
      const bitmap = await decodeImage(upload, header);
      for (const box of boxes) fillBox(bitmap, box);
      return encodeJpeg(bitmap);
    });
  };
}
