import { CRASH_REPORT_RETENTION_DAYS } from '@vos/domain/privacy/retention';
import { DAY_MS } from '@vos/domain/values/duration';
import { lt, sql, type Column } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { rateLimitCounters } from '../../db/tables';
import { oneTimeCodes, sessions } from '../auth/tables';
import { crashReports } from '../crash-reports/tables';

const BATCH_SIZE = 5000;

const RETENTION_RULES = [
  // The daily cap on codes counts these rows.
  { column: oneTimeCodes.createdAt, retentionMs: DAY_MS },
  { column: sessions.expiresAt, retentionMs: 0 },
  { column: rateLimitCounters.resetsAt, retentionMs: 0 },
  { column: crashReports.receivedAt, retentionMs: CRASH_REPORT_RETENTION_DAYS * DAY_MS },
];

/** Deletes in batches, so that a backlog cannot exceed the statement timeout. */
async function deleteRowsBefore(db: Queryable, column: Column, cutoff: Date): Promise<void> {
  let rowCount;
  do {
    ({ rowCount } = await db.execute(sql`
      DELETE FROM ${column.table}
      WHERE ctid = ANY (ARRAY(
        SELECT ctid
        FROM ${column.table}
        WHERE ${lt(column, cutoff)}
        LIMIT ${BATCH_SIZE}
        FOR UPDATE SKIP LOCKED
      ))`));
  } while (rowCount === BATCH_SIZE);
}

export async function purgeExpiredRecords({ db, clock }: Context): Promise<void> {
  for (const { column, retentionMs } of RETENTION_RULES)
    await deleteRowsBefore(db, column, new Date(clock.now().getTime() - retentionMs));
}
