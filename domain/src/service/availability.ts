import { DAY_MS } from '../values/duration';
import { toIndiaDate, type Instant, type IsoDate } from '../values/india-time';
import { BOOKING_WINDOW_DAYS, getBookingWindow, listBookableDays } from './booking-window';

export type SlotTuple = [startMs: number, capacity: number, booked: number];

interface Availability {
  openSlots: { start: string; capacity: number; booked: number }[];
  fullDays: IsoDate[];
}

export interface DayAvailability {
  day: IsoDate;
  status: 'OPEN' | 'FULL' | 'CLOSED';
  slotStarts: string[];
}

const MAX_MEMOIZED_START_COUNT = 50_000;
const formattedStarts = new Map<number, string>();

/** Memoized: centres share their start times, and `toISOString` would be a quarter of a request. */
function formatSlotStart(startMs: number): string {
  const memoized = formattedStarts.get(startMs);
  if (memoized) return memoized;

  if (formattedStarts.size >= MAX_MEMOIZED_START_COUNT) formattedStarts.clear();
  const start = new Date(startMs).toISOString();
  formattedStarts.set(startMs, start);
  return start;
}

/** What a customer is offered at `now`: slots with room, and days whose seats are all taken. */
export function getAvailability(slots: SlotTuple[], now: Instant): Availability {
  const window = getBookingWindow(now);
  const openSlots: Availability['openSlots'] = [];
  const hasRoomByDayIndex = new Map<number, boolean>();

  for (const [startMs, capacity, booked] of slots) {
    const dayIndex = Math.floor((startMs - window.startMs) / DAY_MS);
    if (capacity === 0 || dayIndex < 0 || dayIndex >= BOOKING_WINDOW_DAYS) continue;
    const hasRoom = booked < capacity;
    if (hasRoom) openSlots.push({ start: formatSlotStart(startMs), capacity, booked });
    if (!hasRoomByDayIndex.get(dayIndex)) hasRoomByDayIndex.set(dayIndex, hasRoom);
  }

  const fullDays = [...hasRoomByDayIndex]
    .filter(([, hasRoom]) => !hasRoom)
    .map(([dayIndex]) => toIndiaDate(window.startMs + dayIndex * DAY_MS));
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
