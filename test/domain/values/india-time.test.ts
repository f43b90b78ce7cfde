import { formatDate, formatInstant } from '@vos/domain/values/date-format';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  isStartOfIndiaDay,
  toIndiaDate,
} from '@vos/domain/values/india-time';
import fc from 'fast-check';

const instants = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2090-01-01'),
  noInvalidDate: true,
});

test('the day changes at 18:30 UTC', () => {
  expect(['2027-01-31T18:29:59Z', '2027-01-31T18:30:00Z'].map(toIndiaDate)).toEqual([
    '2027-01-31',
    '2027-02-01',
  ]);
});

test("midnight is India's, not UTC's", () => {
  expect(['2027-01-31T18:30:00Z', '2027-02-01T00:00:00Z'].map(isStartOfIndiaDay)).toEqual([
    true,
    false,
  ]);
});

test("days agree with Node's Asia/Kolkata zone", () => {
  fc.assert(
    fc.property(instants, (instant) => {
      expect(toIndiaDate(instant)).toBe(
        instant.toLocaleDateString('sv', { timeZone: 'Asia/Kolkata' }),
      );
    }),
  );
});

test('counting days reverses adding them', () => {
  fc.assert(
    fc.property(
      instants.map(toIndiaDate),
      fc.integer({ min: -2000, max: 2000 }),
      (date, dayCount) => {
        expect(countDaysBetween(date, addDaysToDate(date, dayCount))).toBe(dayCount);
      },
    ),
  );
});

test("adding months clamps to the month's end", () => {
  expect(addMonthsToDate('2024-02-29', 12)).toBe('2025-02-28');
});

test.each([
  ['en', '1 Feb 2027, 10:00 am'],
  ['hi', '1 फ़रवरी 2027, सुबह 10:00'],
])('an instant shows in Asia/Kolkata in %s', (language, expected) => {
  expect(formatInstant('2027-02-01T04:30:00Z', language)).toBe(expected);
});

test('a date shows as the same day in any process time zone', () => {
  expect(formatDate('2027-03-14', 'en')).toBe('14 Mar 2027');
});

test.each([
  ['02:00', 'रात 2:00'],
  ['11:59', 'सुबह 11:59'],
  ['12:00', 'दोपहर 12:00'],
  ['17:30', 'शाम 5:30'],
  ['22:04', 'रात 10:04'],
])('%s shows in Hindi as %s', (time, expected) => {
  expect(formatInstant(`2027-02-01T${time}+05:30`, 'hi', 'time')).toBe(expected);
});
