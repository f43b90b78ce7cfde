import { createCipheriv } from 'node:crypto';
import sharp from 'sharp';

const COLOURS = {
  red: [200, 40, 40],
  green: [40, 160, 60],
  blue: [40, 70, 190],
  yellow: [230, 210, 60],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** Top left, top right, bottom left, bottom right. */
export const UPRIGHT_QUADRANTS = ['red', 'green', 'blue', 'yellow'];

/** A sharp pipeline whose four quadrants show how the image was turned, cropped or recoloured. */
export function drawQuadrants(width = 320, height = 200) {
  const rectangles = UPRIGHT_QUADRANTS.map(
    (name, index) =>
      `<rect x="${(index % 2) * 50}%" y="${index < 2 ? 0 : 50}%" width="50%" height="50%" fill="rgb(${COLOURS[name]})"/>`,
  );
  const svg = `<svg width="${width}" height="${height}">${rectangles.join('')}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

/** A sharp pipeline of incompressible pixels, the same on each run. */
export function drawNoise(width, height) {
  const cipher = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  const pixels = cipher.update(Buffer.alloc(width * height * 3));
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** The colour at each quadrant's centre: its name if within `tolerance` of one, else its values. */
export async function readQuadrants(image, tolerance = 8) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  return UPRIGHT_QUADRANTS.map((_, index) => {
    const x = Math.floor(info.width * (index % 2 ? 0.75 : 0.25));
    const y = Math.floor(info.height * (index < 2 ? 0.25 : 0.75));
    const offset = (y * info.width + x) * info.channels;
    const pixel = [...data.subarray(offset, offset + 3)];
    const isClose = (name) =>
      COLOURS[name].every((value, channel) => Math.abs(value - pixel[channel]) <= tolerance);
    return Object.keys(COLOURS).find(isClose) ?? pixel.join();
  });
}

/** The highest channel value among the pixels that `box`, in thousandths, touches. */
export async function findBrightestValue(image, box) {
  const { width, height } = await sharp(image).metadata();
  const left = Math.floor((box.left * width) / 1000);
  const top = Math.floor((box.top * height) / 1000);
  const region = {
    left,
    top,
    width: Math.ceil((box.right * width) / 1000) - left,
    height: Math.ceil((box.bottom * height) / 1000) - top,
  };
  const pixels = await sharp(image).extract(region).raw().toBuffer();
  return pixels.reduce((brightest, value) => Math.max(brightest, value));
}
