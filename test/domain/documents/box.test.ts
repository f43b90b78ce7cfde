import { formatBoxes, parseBoxes, toPixelRectangle } from '@vos/domain/documents/box';
import fc from 'fast-check';
import { arbitraryBox } from '../../support/arbitrary-box';

test('parseBoxes inverts formatBoxes', () => {
  fc.assert(
    fc.property(fc.array(arbitraryBox, { maxLength: 6 }), (boxes) => {
      expect(parseBoxes(formatBoxes(boxes))).toEqual(boxes);
    }),
  );
});

test.each([
  '1,2,3',
  '0,0,1001,10',
  '5,0,5,10',
  '-1,0,5,10',
  '0,0,0.5,0.5',
  '0,0,5,5;',
  Array(7).fill('0,0,5,5').join(';'),
])('"%s" is not a list of boxes', (text) => {
  expect(parseBoxes(text)).toBeUndefined();
});

test('a pixel rectangle contains its box and stays inside the image', () => {
  const side = fc.integer({ min: 1, max: 5000 });
  const property = fc.property(
    arbitraryBox,
    fc.record({ width: side, height: side }),
    fc.constantFrom(1, 8),
    (box, size, gridSize) => {
      const { x, y, width, height } = toPixelRectangle(box, size, gridSize);
      const [left, right] = [box.left, box.right].map((edge) => (edge * size.width) / 1000);
      const [top, bottom] = [box.top, box.bottom].map((edge) => (edge * size.height) / 1000);

      const columns = [0, x, left, right, x + width, size.width];
      const rows = [0, y, top, bottom, y + height, size.height];
      for (const edges of [columns, rows]) expect(edges).toEqual(edges.toSorted((a, b) => a - b));
    },
  );
  fc.assert(property);
});
