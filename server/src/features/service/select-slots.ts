import { getAvailability, type SlotColumns } from '@vos/domain/service/availability';
import { BOOKING_WINDOW_DAYS } from '@vos/domain/service/booking-window';
import type { CentreSlots, WaitingListEntry } from '@vos/domain/service/schemas';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, selectMany, selectOne } from '../../db/json';
import { requireFound } from '../../http/api-error';
import {
  serviceCentres as centres,
  serviceSlots as slots,
  waitingListEntries as entries,
} from './tables';
import { waitingListEntryFields } from './waiting-list-entry-fields';

export const slotHasRoom = sql<boolean>`${slots.isOffered} AND ${slots.booked} < ${slots.capacity}`;

function aggregateNumbers(value: SQLWrapper): SQL<number[]> {
  return sql`coalesce(array_agg(${value}), '{}')`;
}

/** Selects a time range that contains the booking window; `getAvailability` applies the window itself. */
function selectSlotColumns(): SQL<SlotColumns> {
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const range = sql`make_interval(days => ${BOOKING_WINDOW_DAYS + 2})`.inlineParams();
  const columns = buildJsonObject({
    startMinutes: aggregateNumbers(sql`date_part('epoch', ${slots.start}) / 60`),
    capacities: aggregateNumbers(slots.capacity),
    bookedCounts: aggregateNumbers(slots.booked),
  });
  return sql`(
    SELECT ${columns}
    FROM (
      SELECT *
      FROM ${slots}
      WHERE ${slots.centreId} = ${centres.id}
        AND ${slots.start} BETWEEN ${now} AND ${now} + ${range}
        AND ${slots.isOffered}
      ORDER BY ${slots.start}
    ) AS ${slots})`;
}

export function selectCentreSlots(
  userId: SQLWrapper,
  centreId: SQLWrapper = sql.placeholder('id'),
) {
  return selectOne(
    buildJsonObject({
      slots: selectSlotColumns(),
      waitingListEntries: selectMany(
        buildJsonObject(waitingListEntryFields),
        sql`
          FROM ${entries}
          WHERE ${entries.userId} = ${userId} AND ${entries.centreId} = ${centres.id} AND ${entries.isWaiting}`,
      ),
    }),
    sql`FROM ${centres} WHERE ${centres.id} = ${centreId}`,
  );
}

export function toCentreSlots(
  row: { slots: SlotColumns; waitingListEntries: WaitingListEntry[] } | null,
  { now }: { now: Date },
): CentreSlots {
  const { slots, waitingListEntries } = requireFound(row);
  const { openSlots, fullDays } = getAvailability(slots, now);
  return { openSlots, fullDays, waitingListEntries };
}
