import { BOX_SCALE, type Box, type Rectangle, type Size } from '@vos/domain/documents/box';

export interface Point {
  x: number;
  y: number;
}

export interface Corner {
  horizontal: 'left' | 'right';
  vertical: 'top' | 'bottom';
}

const MIN_BOX_SIZE = 20;

export const WHOLE_IMAGE: Box = { left: 0, top: 0, right: BOX_SCALE, bottom: BOX_SCALE };
export const BOTTOM_RIGHT: Corner = { horizontal: 'right', vertical: 'bottom' };
export const CORNERS: Corner[] = [
  { horizontal: 'left', vertical: 'top' },
  { horizontal: 'right', vertical: 'top' },
  { horizontal: 'left', vertical: 'bottom' },
  BOTTOM_RIGHT,
];

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Converts screen pixels to the units of a `Box`, for an image that is shown at `size`. */
export function toBoxUnits({ x, y }: Point, size: Size): Point {
  return {
    x: Math.round((x / size.width) * BOX_SCALE),
    y: Math.round((y / size.height) * BOX_SCALE),
  };
}

/** The screen positions of the edges of `box`, on an image that is shown in `frame`. */
export function toScreenEdges(box: Box, frame: Rectangle): Record<keyof Box, number> {
  const getX = (edge: number) => frame.x + (edge / BOX_SCALE) * frame.width;
  const getY = (edge: number) => frame.y + (edge / BOX_SCALE) * frame.height;
  return {
    left: getX(box.left),
    top: getY(box.top),
    right: getX(box.right),
    bottom: getY(box.bottom),
  };
}

/** Keeps the size of `box`, and stops at the image's edges. */
export function moveBox({ left, top, right, bottom }: Box, offset: Point): Box {
  const x = clampNumber(offset.x, -left, BOX_SCALE - right);
  const y = clampNumber(offset.y, -top, BOX_SCALE - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** Stops at the image's edges, and before a side gets shorter than `minSize`. */
export function moveCorner(box: Box, corner: Corner, offset: Point, minSize = MIN_BOX_SIZE): Box {
  const moved = {
    left: clampNumber(box.left + offset.x, 0, box.right - minSize),
    top: clampNumber(box.top + offset.y, 0, box.bottom - minSize),
    right: clampNumber(box.right + offset.x, box.left + minSize, BOX_SCALE),
    bottom: clampNumber(box.bottom + offset.y, box.top + minSize, BOX_SCALE),
  };
  const { horizontal, vertical } = corner;
  return { ...box, [horizontal]: moved[horizontal], [vertical]: moved[vertical] };
}

/** The box of a drag from `start` in any direction, or undefined while it is too small to be meant. */
export function spanBox(start: Point, offset: Point): Box | undefined {
  const xs = [start.x, start.x + offset.x].map((x) => clampNumber(x, 0, BOX_SCALE));
  const ys = [start.y, start.y + offset.y].map((y) => clampNumber(y, 0, BOX_SCALE));
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const isLargeEnough = Math.min(right - left, bottom - top) >= MIN_BOX_SIZE;
  return isLargeEnough ? { left, top, right, bottom } : undefined;
}

/** The same region after its image is turned clockwise `quarterTurns` times. */
export function rotateBox(box: Box, quarterTurns: number): Box {
  if (quarterTurns === 0) return box;
  const { left, top, right, bottom } = box;
  const turned = { left: BOX_SCALE - bottom, top: left, right: BOX_SCALE - top, bottom: right };
  return rotateBox(turned, quarterTurns - 1);
}
