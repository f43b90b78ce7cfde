import type { SlotTuple } from '@vos/domain/service/availability';
import { BOOKING_WINDOW_DAYS } from '@vos/domain/service/booking-window';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, selectMany, selectOne } from '../../db/json';
import { waitingListEntryFields } from './select-waiting-list-entry';
import {
  serviceCentres as centres,
  serviceSlots as slots,
  waitingListEntries as entries,
} from './tables';

export const slotHasRoom = sql<boolean>`${slots.isOffered} AND ${slots.booked} < ${slots.capacity}`;

// Cheaper to build and parse than a JSON object with a formatted time, over hundreds of slots.
const slotTuple = sql<SlotTuple>`ARRAY[(date_part('epoch', ${slots.start}) * 1000)::bigint, ${slots.capacity}, ${slots.booked}]`;

/** Selects a time range that contains the booking window; `getAvailability` applies the window itself. */
export function selectCentreSlots(userId: SQLWrapper) {
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const range = sql`make_interval(days => ${BOOKING_WINDOW_DAYS + 2})`.inlineParams();
  return selectOne(
    buildJsonObject({
      slots: selectMany(
        slotTuple,
        sql`
          FROM ${slots}
          WHERE ${slots.centreId} = ${centres.id}
            AND ${slots.start} BETWEEN ${now} AND ${now} + ${range}
            AND ${slots.isOffered}
          ORDER BY ${slots.start}`,
      ),
      waitingListEntries: selectMany(
        buildJsonObject(waitingListEntryFields),
        sql`
          FROM ${entries}
          WHERE ${entries.userId} = ${userId} AND ${entries.centreId} = ${centres.id} AND ${entries.isWaiting}`,
      ),
    }),
    sql`FROM ${centres} WHERE ${centres.id} = ${sql.placeholder('id')}`,
  );
}
