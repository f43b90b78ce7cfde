import { DAY_MS } from '../values/duration';
import {
  addDaysToDate,
  floorToIndiaDay,
  toIndiaDate,
  type Instant,
  type IsoDate,
} from '../values/india-time';

export const BOOKING_WINDOW_DAYS = 30;

/** Epoch milliseconds. `startMs` is inclusive and `endMs` exclusive. */
interface BookingWindow {
  startMs: number;
  endMs: number;
}

/** From tomorrow through the 30th day ahead, in Asia/Kolkata. */
export function getBookingWindow(now: Instant): BookingWindow {
  const startMs = floorToIndiaDay(now) + DAY_MS;
  return { startMs, endMs: startMs + BOOKING_WINDOW_DAYS * DAY_MS };
}

export function isInWindow(instant: Instant, { startMs, endMs }: BookingWindow): boolean {
  const timeMs = new Date(instant).getTime();
  return timeMs >= startMs && timeMs < endMs;
}

export function listBookableDays(now: Instant): IsoDate[] {
  const firstDay = toIndiaDate(getBookingWindow(now).startMs);
  return Array.from({ length: BOOKING_WINDOW_DAYS }, (_, index) => addDaysToDate(firstDay, index));
}
