import { formatBoxes, parseBoxes } from '@vos/domain/documents/box';
import fc from 'fast-check';
import {
  CORNERS,
  moveBox,
  moveCorner,
  rotateBox,
  spanBox,
} from '../../../mobile/src/features/documents/capture/edit-box';
import { arbitraryBox } from '../../support/arbitrary-box';

const distance = fc.integer({ min: -1500, max: 1500 });
const arbitraryOffset = fc.record({ x: distance, y: distance });

test('any sequence of drags gives a box that the server accepts', () => {
  const arbitraryDrag = fc.tuple(fc.constantFrom(undefined, ...CORNERS), arbitraryOffset);
  fc.assert(
    fc.property(arbitraryOffset, fc.array(arbitraryDrag), (firstOffset, drags) => {
      let box = spanBox({ x: 400, y: 600 }, firstOffset);
      fc.pre(box !== undefined);

      for (const [corner, offset] of drags)
        box = corner ? moveCorner(box, corner, offset) : moveBox(box, offset);

      expect(parseBoxes(formatBoxes([box]))).toEqual([box]);
    }),
  );
});

test('moving a box never changes its size', () => {
  const getSize = ({ left, top, right, bottom }) => [right - left, bottom - top];
  fc.assert(
    fc.property(arbitraryBox, arbitraryOffset, (box, offset) => {
      expect(getSize(moveBox(box, offset))).toEqual(getSize(box));
    }),
  );
});

test('a tap draws no box', () => {
  expect(spanBox({ x: 500, y: 500 }, { x: 4, y: -3 })).toBeUndefined();
});

test('a quarter turn takes the top left corner to the top right', () => {
  const turned = rotateBox({ left: 0, top: 0, right: 300, bottom: 100 }, 1);

  expect(turned).toEqual({ left: 900, top: 0, right: 1000, bottom: 300 });
});
