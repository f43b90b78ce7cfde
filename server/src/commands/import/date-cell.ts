import { normalizeTypedText } from '@vos/domain/values/typed-text';
import type { CellType } from './cell';

const MIN_YEAR = 1950;
const MAX_YEAR = 2099;

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const DATE_PATTERNS = [
  /^(?<day>\d\d?)(st|nd|rd|th)?[-/. ](?<month>\d\d?|[a-z]{3,}),?[-/. ](?<year>\d\d|\d{4})$/,
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<month>[a-z]{3,}) (?<day>\d\d?),? (?<year>\d{4})$/,
];
// A time with a zone stays in place and is refused, since its day in India may be another.
const LOCAL_TIME_SUFFIX = /[ t]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/;

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length === 4) return year;
  return year + (1900 + year >= MIN_YEAR ? 1900 : 2000);
}

function parseMonthIndex(text: string): number {
  return /\d/.test(text)
    ? Number(text) - 1
    : MONTH_NAMES.findIndex((name) => name.startsWith(text));
}

/** A numeric date is read day first, as in India, unless it starts with a four-digit year. */
export const dateCell: CellType = {
  sqlType: 'date',
  parseText(text) {
    const dateText = normalizeTypedText(text).toLowerCase().replace(LOCAL_TIME_SUFFIX, '');
    const pattern = DATE_PATTERNS.find((candidate) => candidate.test(dateText));
    const { year, month, day } = pattern?.exec(dateText)?.groups ?? {};
    if (!year || !month || !day)
      return { error: 'is not a date such as 17/01/2024, 17-Jan-24 or 2024-01-17' };

    const fullYear = parseYear(year);
    if (fullYear < MIN_YEAR || fullYear > MAX_YEAR)
      return { error: `is not in the years ${MIN_YEAR} to ${MAX_YEAR}` };

    const monthIndex = parseMonthIndex(month);
    const date = new Date(Date.UTC(fullYear, monthIndex, Number(day)));
    return date.getUTCMonth() === monthIndex
      ? { value: date.toISOString().slice(0, 10) }
      : { error: 'is not a day of the calendar: the day comes before the month' };
  },
};
