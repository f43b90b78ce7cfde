import {
  buildNotesSchema,
  buildOdometerSchema,
} from '../../../mobile/src/features/service/wizard/form-schemas';

const validateReading = (odometerText) =>
  buildOdometerSchema(12_000, 'en').validateSync({ odometerText });

test.each(['12000', '12,000', '12 000', '12000 km', '१२०००', '1,20,000', '999999'])(
  'the reading %j is accepted',
  (text) => {
    expect(() => validateReading(text)).not.toThrow();
  },
);

test.each([
  ['', 'Enter the reading on your odometer.'],
  ['1e5', 'Use digits only'],
  ['12.5', 'without a decimal'],
  ['11,999', 'below the last recorded 12,000 km'],
  ['1000000', 'above 9,99,999 km'],
])('the reading %j is refused with its cause', (text, expected) => {
  expect(() => validateReading(text)).toThrow(expected);
});

test.each([
  [0, true],
  [500, true],
  [501, false],
])('notes of %i characters are valid: %s', (length, expected) => {
  expect(buildNotesSchema('en').isValidSync({ notes: 'क'.repeat(length) })).toBe(expected);
});
