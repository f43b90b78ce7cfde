import { isDaytime } from '@vos/domain/reminders/daytime';
import { toIndiaDate, type IsoDate } from '@vos/domain/values/india-time';
import { gt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction, type Database } from '../../db/database';
import { lockKey } from '../../db/lock';
import { vehicles } from '../vehicles/tables';
import { selectDueReminders, type VehicleIdRange } from './select-due-reminders';

export const VEHICLE_BATCH_SIZE = 2000;

async function findNextRange(db: Database, afterId?: string): Promise<VehicleIdRange | undefined> {
  const rows = await db
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(afterId ? gt(vehicles.id, afterId) : undefined)
    .orderBy(vehicles.id)
    .limit(VEHICLE_BATCH_SIZE);
  const firstRow = rows.at(0);
  const lastRow = rows.at(-1);
  return firstRow && lastRow && { firstId: firstRow.id, lastId: lastRow.id };
}

function sendBatch(db: Database, range: VehicleIdRange, today: IsoDate): Promise<void> {
  return runTransaction(db, async (tx) => {
    // A concurrent run waits here, and then finds these reminders already sent.
    await lockKey(tx, 'reminders');
    await tx.execute(sql`
      WITH due AS (${selectDueReminders(range, today)}),
      recorded AS (
        INSERT INTO sent_reminders (user_id, target_id, kind, occasion)
        SELECT user_id, target_id, kind, occasion FROM due
      )
      INSERT INTO notifications (user_id, target_id, kind, params)
      SELECT user_id, target_id, kind, params FROM due`);
  });
}

/** Stops when daytime ends, as a retried or late run may outlast it; the next run sends the rest. */
export async function sendReminders({ db, clock }: Pick<Context, 'db' | 'clock'>): Promise<void> {
  let range = await findNextRange(db);
  while (range && isDaytime(clock.now())) {
    await sendBatch(db, range, toIndiaDate(clock.now()));
    range = await findNextRange(db, range.lastId);
  }
}
