import { findPhotoFault, type PhotoFault } from '@vos/domain/documents/photo-quality';
import { decode } from 'jpeg-js';

/** Decodes the reduced JPEG in JavaScript, since the phone's image editor exposes no pixels. */
export function checkPhotoSample(jpeg: Uint8Array): PhotoFault | undefined {
  // Without the colour transform, the first channel of each pixel is the JPEG's own luma.
  const options = { useTArray: true, formatAsRGBA: false, colorTransform: false } as const;
  const { width, height, data } = decode(jpeg, options);

  const luma = new Uint8Array(width * height);
  for (let index = 0; index < luma.length; index += 1) luma[index] = data[index * 3] ?? 0;
  return findPhotoFault({ width, height, luma });
}
