import { SECOND_MS } from '@vos/domain/values/duration';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { getOnlyRow } from '../db/rows';
import { rateLimitCounters as counters } from '../db/tables';
import { ApiError } from './api-error';

export interface RateLimit {
  key: string;
  maxCount: number;
  /** The window starts at its first hit. */
  windowMs: number;
}

/** Counts a hit in the database, where all servers share it, and throws RATE_LIMITED past the limit. */
export async function consumeRateLimit(db: Queryable, limit: RateLimit, now: Date): Promise<void> {
  const hasExpired = sql`${counters.resetsAt} <= ${now}`;
  const { hitCount, resetsAt } = await db
    .insert(counters)
    .values({ key: limit.key, hitCount: 1, resetsAt: new Date(now.getTime() + limit.windowMs) })
    .onConflictDoUpdate({
      target: counters.key,
      set: {
        hitCount: sql`CASE WHEN ${hasExpired} THEN 1 ELSE ${counters.hitCount} + 1 END`,
        resetsAt: sql`CASE WHEN ${hasExpired} THEN excluded.resets_at ELSE ${counters.resetsAt} END`,
      },
    })
    .returning()
    .then(getOnlyRow);

  if (hitCount > limit.maxCount) {
    const retryAfterSeconds = Math.ceil((resetsAt.getTime() - now.getTime()) / SECOND_MS);
    throw new ApiError('RATE_LIMITED', { retryAfterSeconds });
  }
}

/** Uncounts a hit, for limits that apply to failures only. */
export async function refundRateLimit(db: Queryable, limit: RateLimit): Promise<void> {
  await db
    .update(counters)
    .set({ hitCount: sql`greatest(${counters.hitCount} - 1, 0)` })
    .where(eq(counters.key, limit.key));
}
