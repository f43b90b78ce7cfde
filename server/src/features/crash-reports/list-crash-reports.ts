import { desc, gte } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { crashReports } from './tables';

/** Returns at most `limit` reports received at or after `since`, newest first. */
export async function listCrashReports(
  db: Queryable,
  { since, limit }: { since: Date; limit: number },
) {
  return db
    .select()
    .from(crashReports)
    .where(gte(crashReports.receivedAt, since))
    .orderBy(desc(crashReports.receivedAt))
    .limit(limit);
}
