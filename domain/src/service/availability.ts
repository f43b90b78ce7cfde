import { DAY_MS, MINUTE_MS } from '../values/duration';
import { toIndiaDate, type Instant, type IsoDate } from '../values/india-time';
import { BOOKING_WINDOW_DAYS, getBookingWindow, listBookableDays } from './booking-window';

/** A centre's slots as parallel arrays, which cost half as much to build and parse as a list of rows. */
export interface SlotColumns {
  /** Minutes since the epoch: small integers are the cheapest numbers to parse and to look up. */
  startMinutes: number[];
  capacities: number[];
  bookedCounts: number[];
}

interface Availability {
  openSlots: { start: string; capacity: number; booked: number }[];
  fullDays: IsoDate[];
}

type DayStatus = 'OPEN' | 'FULL' | 'CLOSED';

export interface DayAvailability {
  day: IsoDate;
  status: DayStatus;
  slotStarts: string[];
}

const MAX_MEMOIZED_START_COUNT = 50_000;
const formattedStarts = new Map<number, string>();

/** Memoized: centres share their start times, and `toISOString` would be a quarter of a request. */
function formatSlotStart(startMinute: number): string {
  const memoized = formattedStarts.get(startMinute);
  if (memoized) return memoized;

  if (formattedStarts.size >= MAX_MEMOIZED_START_COUNT) formattedStarts.clear();
  const start = new Date(Math.round(startMinute * MINUTE_MS)).toISOString();
  formattedStarts.set(startMinute, start);
  return start;
}

/** What a customer is offered at `now`: slots with room, and days whose seats are all taken. */
export function getAvailability(
  { startMinutes, capacities, bookedCounts }: SlotColumns,
  now: Instant,
): Availability {
  const window = getBookingWindow(now);
  const openSlots: Availability['openSlots'] = [];
  const dayStatuses = new Array<DayStatus>(BOOKING_WINDOW_DAYS).fill('CLOSED');

  startMinutes.forEach((startMinute, index) => {
    const capacity = capacities[index] ?? 0;
    const booked = bookedCounts[index] ?? 0;
    const dayIndex = Math.floor((startMinute * MINUTE_MS - window.startMs) / DAY_MS);
    if (capacity === 0 || dayIndex < 0 || dayIndex >= BOOKING_WINDOW_DAYS) return;

    if (booked < capacity) {
      openSlots.push({ start: formatSlotStart(startMinute), capacity, booked });
      dayStatuses[dayIndex] = 'OPEN';
    } else if (dayStatuses[dayIndex] === 'CLOSED') {
      dayStatuses[dayIndex] = 'FULL';
    }
  });

  const fullDays = [...dayStatuses.keys()]
    .filter((dayIndex) => dayStatuses[dayIndex] === 'FULL')
    .map((dayIndex) => toIndiaDate(window.startMs + dayIndex * DAY_MS));
  return { openSlots, fullDays };
}

/** Every day of the window at `now`, which may be later than when `availability` was fetched. */
export function groupSlotsByDay(
  { openSlots, fullDays }: Availability,
  now: Instant,
): DayAvailability[] {
  const datedSlots = openSlots.map(({ start }) => ({ start, day: toIndiaDate(start) }));
  return listBookableDays(now).map((day) => {
    const slotStarts = datedSlots.filter((slot) => slot.day === day).map(({ start }) => start);
    if (slotStarts.length > 0) return { day, status: 'OPEN', slotStarts };
    return { day, status: fullDays.includes(day) ? 'FULL' : 'CLOSED', slotStarts };
  });
}
