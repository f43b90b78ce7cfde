import { sql, type Column, type SQL } from 'drizzle-orm';

/** Matches the row of `table` that this request created before. Without a key it matches none. */
export function matchIdempotencyKey(
  table: { userId: Column; idempotencyKey: Column },
  { userId, idempotencyKey }: { userId: string; idempotencyKey: string | undefined },
): SQL {
  return sql`(${table.userId} = ${userId} AND ${table.idempotencyKey} = ${idempotencyKey ?? null})`;
}
