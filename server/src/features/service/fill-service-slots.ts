import { BOOKING_WINDOW_DAYS, getBookingWindow } from '@vos/domain/service/booking-window';
import { toIndiaDate } from '@vos/domain/values/india-time';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { lockKey } from '../../db/lock';
import { serviceCentres } from './tables';

// Covers one day more than the window, so that the day which enters it at midnight is ready.
function selectScheduledSlots(centreId: string, windowStart: Date) {
  return sql`
    SELECT DISTINCT local_start AT TIME ZONE 'Asia/Kolkata' AS start, centre.slot_capacity AS capacity
    FROM service_centres AS centre
    CROSS JOIN (
      SELECT ${toIndiaDate(windowStart)}::date + day_offset AS day
      FROM generate_series(0, ${BOOKING_WINDOW_DAYS}::integer) AS day_offset
    ) AS days
    JOIN service_centre_hours AS hours ON hours.centre_id = centre.id AND hours.weekday = date_part('isodow', day)
    CROSS JOIN make_interval(mins => centre.slot_minutes) AS duration
    CROSS JOIN generate_series(day + opens_at, day + closes_at - duration, duration) AS local_start
    WHERE centre.id = ${centreId}
      AND centre.is_active
      AND day NOT IN (SELECT day FROM service_centre_holidays WHERE centre_id = ${centreId})`;
}

// Rows that a booking has locked are skipped until the next run, so the two cannot deadlock.
async function fillCentreSlots(tx: Queryable, centreId: string, windowStart: Date): Promise<void> {
  await lockKey(tx, `fill-slots:${centreId}`);
  await tx.execute(sql`
    WITH scheduled AS (${selectScheduledSlots(centreId, windowStart)}),
    outdated AS (
      SELECT slot.start, scheduled.capacity, slot.booked = 0 AS is_empty
      FROM service_slots AS slot
      LEFT JOIN scheduled USING (start)
      WHERE slot.centre_id = ${centreId}
        AND slot.start >= ${windowStart}
        AND slot.scheduled_capacity IS NOT NULL
        AND (scheduled.capacity IS DISTINCT FROM slot.scheduled_capacity OR NOT slot.is_offered)
      FOR UPDATE OF slot SKIP LOCKED
    ),
    deleted AS (
      DELETE FROM service_slots
      WHERE centre_id = ${centreId} AND start IN (SELECT start FROM outdated WHERE is_empty AND capacity IS NULL)
    ),
    resized AS (
      UPDATE service_slots AS slot
      SET capacity = CASE WHEN slot.capacity = slot.scheduled_capacity THEN outdated.capacity ELSE slot.capacity END,
          scheduled_capacity = outdated.capacity,
          is_offered = true
      FROM outdated
      WHERE slot.centre_id = ${centreId} AND slot.start = outdated.start AND is_empty AND outdated.capacity IS NOT NULL
    ),
    withdrawn_or_restored AS (
      UPDATE service_slots AS slot
      SET is_offered = NOT slot.is_offered
      FROM outdated
      WHERE slot.centre_id = ${centreId} AND slot.start = outdated.start AND NOT is_empty
        AND slot.is_offered = (outdated.capacity IS NULL)
    )
    INSERT INTO service_slots (centre_id, start, capacity, scheduled_capacity)
    SELECT ${centreId}, start, capacity, capacity
    FROM scheduled
    WHERE start NOT IN (SELECT start FROM service_slots WHERE centre_id = ${centreId} AND start >= ${windowStart})
    ORDER BY start
    ON CONFLICT DO NOTHING`);
}

/** Makes each centre's future slots match its hours. A booked slot keeps its seats and capacity. */
export async function fillServiceSlots({ db, clock }: Context): Promise<void> {
  const windowStart = new Date(getBookingWindow(clock.now()).startMs);
  for (const { id } of await db.select({ id: serviceCentres.id }).from(serviceCentres))
    await runTransaction(db, (tx) => fillCentreSlots(tx, id, windowStart));
}
