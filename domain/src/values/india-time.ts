import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS, MINUTE_MS } from './duration';

/** A calendar day in Asia/Kolkata, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type IsoDate = string;

/** A `Date`, an ISO 8601 timestamp or epoch milliseconds. */
export type Instant = Date | string | number;

// Asia/Kolkata has no daylight saving time, and Hermes resolves an offset without zone data.
const INDIA_OFFSET = '+05:30';
const INDIA_OFFSET_MS = 330 * MINUTE_MS;

export function toIndiaTime(instant: Instant): TZDate {
  return new TZDate(new Date(instant), INDIA_OFFSET);
}

export function toIndiaDate(instant: Instant): IsoDate {
  return new Date(new Date(instant).getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 10);
}

export function getStartOfIndiaDay(date: IsoDate): Date {
  return new Date(`${date}T00:00:00${INDIA_OFFSET}`);
}

/** The epoch milliseconds at which the day of `instant` began in Asia/Kolkata. */
export function floorToIndiaDay(instant: Instant): number {
  const dayCount = Math.floor((new Date(instant).getTime() + INDIA_OFFSET_MS) / DAY_MS);
  return dayCount * DAY_MS - INDIA_OFFSET_MS;
}

export function isStartOfIndiaDay(instant: Instant): boolean {
  return new Date(instant).getTime() === floorToIndiaDay(instant);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIndiaDate(getStartOfIndiaDay(date).getTime() + dayCount * DAY_MS);
}

/** Clamps to the last day of the resulting month. */
export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: 'date' });
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (getStartOfIndiaDay(to).getTime() - getStartOfIndiaDay(from).getTime()) / DAY_MS;
}
