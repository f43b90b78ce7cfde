export const BOX_SCALE = 1000;
export const MAX_BOX_COUNT = 6;

/** A region of an upright image. Edges are integers from 0 to `BOX_SCALE`, at any resolution. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Never enlarges. */
export function fitSize({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(maxSide / Math.max(width, height), 1);
  const scaleSide = (side: number) => Math.max(Math.round(side * scale), 1);
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** The smallest rectangle of whole `gridSize` cells that contains `box`, clipped to the image. */
export function toPixelRectangle(box: Box, { width, height }: Size, gridSize = 1): Rectangle {
  const roundDown = (edge: number, length: number) =>
    Math.floor((edge * length) / BOX_SCALE / gridSize) * gridSize;
  const roundUp = (edge: number, length: number) =>
    Math.min(Math.ceil((edge * length) / BOX_SCALE / gridSize) * gridSize, length);

  const x = roundDown(box.left, width);
  const y = roundDown(box.top, height);
  return { x, y, width: roundUp(box.right, width) - x, height: roundUp(box.bottom, height) - y };
}

export function formatBoxes(boxes: Box[]): string {
  return boxes.map(({ left, top, right, bottom }) => [left, top, right, bottom].join()).join(';');
}

function parseBox(text: string): Box | undefined {
  if (!/^\d+(,\d+){3}$/.test(text)) return undefined;
  const [left = 0, top = 0, right = 0, bottom = 0] = text.split(',').map(Number);
  const isValid = left < right && right <= BOX_SCALE && top < bottom && bottom <= BOX_SCALE;
  return isValid ? { left, top, right, bottom } : undefined;
}

/** Inverts `formatBoxes`. Returns undefined if any box is invalid, or there are too many. */
export function parseBoxes(text: string): Box[] | undefined {
  const boxes = text === '' ? [] : text.split(';').map(parseBox);
  return boxes.length <= MAX_BOX_COUNT && boxes.every((box) => box !== undefined)
    ? boxes
    : undefined;
}
