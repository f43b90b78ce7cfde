import { getPaintHex } from '@vos/domain/catalogue/paint';
import { maker } from '@vos/domain/maker';

test("a catalogue name gives the maker's paint", () => {
  expect(getPaintHex(' Monsoon BLUE ')).toBe(maker.paints['monsoon blue']);
});

test('another name gives its last colour word', () => {
  expect(getPaintHex('Black Cherry Red')).toBe('#A3272F');
});

test.each(['Aurora', '', 'constructor'])('%j gives silver', (colour) => {
  expect(getPaintHex(colour)).toBe('#B4B9BF');
});
