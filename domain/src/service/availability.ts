import { DAY_MS } from '../values/duration';
import { toIndiaDate, type Instant, type IsoDate } from '../values/india-time';
import { getBookingWindow, isInWindow, listBookableDays } from './booking-window';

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

/** What a customer is offered at `now`: slots with room, and days whose seats are all taken. */
export function getAvailability(slots: SlotTuple[], now: Instant): Availability {
  const window = getBookingWindow(now);
  const openSlots: Availability['openSlots'] = [];
  const openDays = new Set<number>();
  const workingDays = new Set<number>();

  for (const [startMs, capacity, booked] of slots) {
    if (capacity === 0 || !isInWindow(startMs, window)) continue;
    const dayStartMs = startMs - ((startMs - window.startMs) % DAY_MS);
    workingDays.add(dayStartMs);
    if (booked < capacity) {
      openDays.add(dayStartMs);
      openSlots.push({ start: new Date(startMs).toISOString(), capacity, booked });
    }
  }
  return {
    openSlots,
    fullDays: [...workingDays].filter((day) => !openDays.has(day)).map(toIndiaDate),
  };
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
