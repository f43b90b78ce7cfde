import { formatPaise } from '@vos/domain/values/money';
import { formatWholeNumber, parseKilometres } from '@vos/domain/values/whole-number';
import fc from 'fast-check';

test.each([
  ['12,000', 12_000],
  ['12 000', 12_000],
  ['12\u202F000', 12_000],
  ['12000 km', 12_000],
  [' 12000KM ', 12_000],
  ['१२००० कि.मी.', 12_000],
  ['1,20,000', 120_000],
  ['120,000', 120_000],
])('%j is %d km', (typed, value) => {
  expect(parseKilometres(typed)).toEqual({ value });
});

test.each([
  [' ', 'EMPTY'],
  ['1e5', 'NOT_A_NUMBER'],
  ['-5', 'NOT_A_NUMBER'],
  ['12.5', 'NOT_WHOLE'],
  ['12,5', 'NOT_WHOLE'],
  ['12.000', 'NOT_WHOLE'],
])('%j is refused as %s', (typed, error) => {
  expect(parseKilometres(typed)).toEqual({ error });
});

test("grouping agrees with Node's en-IN locale", () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (value) => {
      expect(formatWholeNumber(value)).toBe(value.toLocaleString('en-IN'));
    }),
  );
});

test('a displayed number parses back to itself', () => {
  fc.assert(
    fc.property(fc.nat(), (value) => {
      expect(parseKilometres(formatWholeNumber(value))).toEqual({ value });
    }),
  );
});

test.each([
  [12_345_600, '₹1,23,456'],
  [99_905, '₹999.05'],
  [0, '₹0'],
])('%d paise shows as %s', (amount, expected) => {
  expect(formatPaise(amount)).toBe(expected);
});
