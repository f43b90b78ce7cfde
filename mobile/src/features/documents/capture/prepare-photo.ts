import { fitSize, toPixelRectangle, type Box, type Size } from '@vos/domain/documents/box';
import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE } from '@vos/domain/documents/image-limits';
import type { CapturedPhoto } from '../../../ports/camera';
import type { ImageEdit, ImageEditor, LocalImage } from '../../../ports/image-editor';
import { rotateBox } from './edit-box';

const TARGET_BYTES = 400_000;
const INTERMEDIATE_QUALITY = 0.95;

type Encoding = Pick<ImageEdit, 'format' | 'quality'> & { maxSide: number; maxBytes: number };

// Tried in order. Below the last one, the small print of a card would stop being legible.
const JPEG_ENCODINGS: Encoding[] = [
  { format: 'jpeg', quality: 0.7, maxSide: MAX_IMAGE_SIDE, maxBytes: TARGET_BYTES },
  { format: 'jpeg', quality: 0.65, maxSide: 1600, maxBytes: TARGET_BYTES },
  { format: 'jpeg', quality: 0.6, maxSide: 1280, maxBytes: MAX_IMAGE_BYTES },
];

// Android saves transparent pixels as black in a JPEG. The server puts those of a PNG on white.
const PNG_ENCODINGS: Encoding[] = [
  { format: 'png', quality: 1, maxSide: MAX_IMAGE_SIDE, maxBytes: TARGET_BYTES },
  { format: 'png', quality: 1, maxSide: 1280, maxBytes: MAX_IMAGE_BYTES },
  ...JPEG_ENCODINGS,
];

interface Framing {
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
  /** A region of the turned photo. */
  crop: Box;
}

/** Crops, turns and compresses `photo`. Its full-size bitmap is decoded once. */
export async function preparePhoto(
  editor: ImageEditor,
  photo: CapturedPhoto & Size,
  { quarterTurns, crop }: Framing,
): Promise<LocalImage> {
  const sourceRegion = toPixelRectangle(rotateBox(crop, 4 - quarterTurns), photo);
  const framed = await editor.editImage(photo.uri, {
    crop: sourceRegion,
    size: fitSize(sourceRegion, MAX_IMAGE_SIDE),
    clockwiseDegrees: quarterTurns * 90,
    format: photo.isPng ? 'png' : 'jpeg',
    quality: INTERMEDIATE_QUALITY,
  });

  const encodings = photo.isPng ? PNG_ENCODINGS : JPEG_ENCODINGS;
  for (const { format, quality, maxSide, maxBytes } of encodings) {
    const size = fitSize(framed, maxSide);
    const image = await editor.editImage(framed.uri, { size, format, quality });
    if ((await editor.readBytes(image.uri)).length <= maxBytes) return image;
  }
  throw new Error(`No encoding fits within ${MAX_IMAGE_BYTES} bytes`);
}
