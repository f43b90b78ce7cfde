import type { Size } from './box';

/** The longest side of the reduced copy that is measured. The thresholds hold for this size only. */
export const QUALITY_SAMPLE_SIDE = 288;
export const QUALITY_SAMPLE_JPEG_QUALITY = 0.9;

// Chosen on the tuning set of bench/photo-quality.
const MIN_BRIGHT_LUMA = 45;
const MIN_BRIGHT_FRACTION = 0.02;
const MIN_SHARPNESS = 0.22;
const NOISE_LUMA = 8;
const LONG_STEP_COUNT = 8;

const SAMPLING_STRIDE = 2;
const DIRECTIONS = [
  { x: 1, y: 0 },
  { x: 2, y: 1 },
  { x: 1, y: 1 },
  { x: 1, y: 2 },
  { x: 0, y: 1 },
  { x: -1, y: 2 },
  { x: -1, y: 1 },
  { x: -2, y: 1 },
];

export type PhotoFault = 'DARK' | 'BLURRED';

/** A grid of pixel indexes, far enough from the borders for a long step in any direction. */
function listSampleIndexes({ width, height }: Size): number[] {
  const margin = 2 * LONG_STEP_COUNT;
  const indexes = [];
  for (let y = margin; y < height - margin; y += SAMPLING_STRIDE)
    for (let x = margin; x < width - margin; x += SAMPLING_STRIDE) indexes.push(y * width + x);
  return indexes;
}

/**
 * The share of the contrast over `LONG_STEP_COUNT` steps of `offset` that a single step makes.
 * Being a ratio, it hardly depends on the amount of print. Fourth powers let edges outweigh shading.
 */
function measureSharpness(luma: Uint8Array, indexes: number[], offset: number): number {
  let shortSum = 0;
  let longSum = 0;
  for (const index of indexes) {
    const value = luma[index] ?? 0;
    const short = Math.abs(value - (luma[index + offset] ?? 0)) - NOISE_LUMA;
    const long = value - (luma[index + LONG_STEP_COUNT * offset] ?? 0);
    if (short > 0) shortSum += short * short * short * short;
    longSum += long * long * long * long;
  }
  return (shortSum / Math.max(longSum, 1)) ** (1 / 4);
}

/** `luma` has one byte per pixel. An image too small to measure has no fault. */
export function findPhotoFault(image: Size & { luma: Uint8Array }): PhotoFault | undefined {
  const { luma, width } = image;
  const indexes = listSampleIndexes(image);
  if (indexes.length === 0) return undefined;

  // Not the mean, which a well-lit card on a black seat would fail.
  const brightCount = indexes.filter((index) => (luma[index] ?? 0) >= MIN_BRIGHT_LUMA).length;
  if (brightCount < indexes.length * MIN_BRIGHT_FRACTION) return 'DARK';

  // Camera shake blurs a single direction.
  const isBlurred = DIRECTIONS.some(
    ({ x, y }) => measureSharpness(luma, indexes, y * width + x) < MIN_SHARPNESS,
  );
  return isBlurred ? 'BLURRED' : undefined;
}
