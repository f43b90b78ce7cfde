import { sql } from 'drizzle-orm';
import type { Queryable } from './database';

/** Serializes transactions that lock the same `key`, across servers, until they end. */
export async function lockKey(tx: Queryable, key: string): Promise<void> {
  await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
