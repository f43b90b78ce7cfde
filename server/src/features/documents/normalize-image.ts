import { fitSize, toPixelRectangle, type Box, type Size } from '@vos/domain/documents/box';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_SIDE,
  MAX_UPLOAD_PIXELS,
} from '@vos/domain/documents/image-limits';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import sharp, { type Metadata, type OverlayOptions, type Sharp } from 'sharp';
import { ApiError } from '../../http/api-error';

const FILE_SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];
const PNG_GAMMA_CHUNK_HEADER = Buffer.from('\0\0\0\x04gAMA');
const PNG_GAMMA_OF_SRGB = 45_455;
const JPEG_QUALITIES = [82, 65, 45, 25, 10];
const JPEG_BLOCK_SIZE = 8;

// An image keeps a core busy, and one of the four libuv threads that file and DNS calls need too.
const MAX_CONCURRENT_IMAGES = availableParallelism() > 4 ? 2 : 1;
const MAX_WAITING_IMAGES = 64;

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

/** Covers whole JPEG blocks, since a partly black block would not stay black when compressed. */
function createBlackOverlay(box: Box, imageSize: Size): OverlayOptions {
  const { x, y, width, height } = toPixelRectangle(box, imageSize, JPEG_BLOCK_SIZE);
  return {
    input: { create: { width, height, channels: 3, background: 'black' } },
    left: x,
    top: y,
  };
}

/** The pixels stay in libvips: as buffers, they would cause a full garbage collection every few images. */
function buildPipeline(upload: Buffer, header: Metadata, boxes: Box[]): Sharp {
  const size = fitSize(header.autoOrient, MAX_IMAGE_SIDE);
  // Some phone cameras write JPEGs that decode with warnings, which sharp refuses by default.
  const image = sharp(upload, { failOn: 'error', autoOrient: true })
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: 'white' })
    .composite(boxes.map((box) => createBlackOverlay(box, size)))
    .toColourspace('srgb');
  // Without this, sharp leaves a 16-bit image that has a profile in Display P3.
  if (header.hasProfile) image.withIccProfile('srgb', { attach: false });
  else if (header.format === 'png') correctPngGamma(image, upload);
  return image;
}

async function encodeJpeg(image: Sharp): Promise<Buffer> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await image
      .jpeg({ quality, chromaSubsampling: '4:4:4' })
      .toBuffer()
      .catch(refuseCorruptImage);
    if (jpeg.length <= MAX_IMAGE_BYTES) return jpeg;
  }
  throw new ApiError('BODY_TOO_LARGE');
}

export function createImageNormalizer(): ImageNormalizer {
  // One thread per image, and no cache: an upload must not stay in memory.
  sharp.concurrency(1);
  sharp.cache(false);
  const limitConcurrency = pLimit(MAX_CONCURRENT_IMAGES);

  return async (upload, boxes) => {
    if (!upload?.length) throw new ApiError('IMAGE_EMPTY');
    const header = await readHeader(upload);
    if (limitConcurrency.pendingCount >= MAX_WAITING_IMAGES)
      throw new ApiError('SERVICE_UNAVAILABLE');

    return limitConcurrency(() => encodeJpeg(buildPipeline(upload, header, boxes)));
  };
}
