import { and, eq, isNull, notInArray, sql } from 'drizzle-orm';
import { setTimeout } from 'node:timers/promises';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { getOnlyRow } from '../../db/rows';
import { MAX_PUSH_BATCH_SIZE } from '../../ports/push-sender';
import { PushDeferredError, sendPushes } from './send-pushes';
import { pendingPushes, pushRateLimit } from './tables';

// Expo allows 600. The margin is for urgent pushes, and for a batch that leaves late.
const MESSAGES_PER_SECOND = 400;

/** Returns the batch's notification ids: those of an earlier attempt, else the oldest unclaimed. */
async function claimBatch(db: Database, batchId: string): Promise<string[]> {
  const fields = { id: pendingPushes.notificationId };
  const remaining = await db
    .select(fields)
    .from(pendingPushes)
    .where(eq(pendingPushes.batchId, batchId));
  if (remaining.length > 0) return remaining.map(({ id }) => id);

  const oldestUnclaimed = db
    .select({ id: pendingPushes.id })
    .from(pendingPushes)
    .where(isNull(pendingPushes.batchId))
    .orderBy(pendingPushes.id)
    .limit(MAX_PUSH_BATCH_SIZE)
    .for('update', { skipLocked: true });
  const claimed = await db
    .update(pendingPushes)
    .set({ batchId })
    // ARRAY evaluates the subquery once; with IN, a rescan could exceed its limit.
    .where(sql`${pendingPushes.id} = ANY (ARRAY${oldestUnclaimed})`)
    .returning(fields);
  return claimed.map(({ id }) => id);
}

/** Reserves the next free interval for `messageCount` messages, and waits until it has passed. */
async function waitForRateLimit(db: Database, messageCount: number): Promise<void> {
  const { reservedUntil } = pushRateLimit;
  const duration = sql`make_interval(secs => ${messageCount / MESSAGES_PER_SECOND})`;
  const { delayMs } = await db
    .update(pushRateLimit)
    .set({ reservedUntil: sql`greatest(${reservedUntil}, clock_timestamp()) + ${duration}` })
    .returning({
      delayMs: sql`1000 * extract(epoch FROM ${reservedUntil} - clock_timestamp())`.mapWith(Number),
    })
    .then(getOnlyRow);
  await setTimeout(Math.max(delayMs, 0));
}

export async function sendPushBatch(context: Context, batchId: string): Promise<void> {
  const { db } = context;
  const notificationIds = await claimBatch(db, batchId);
  if (notificationIds.length === 0) return;

  await waitForRateLimit(db, notificationIds.length);
  const deferredIds = await sendPushes(context, notificationIds);

  await db
    .delete(pendingPushes)
    .where(
      and(
        eq(pendingPushes.batchId, batchId),
        notInArray(pendingPushes.notificationId, deferredIds),
      ),
    );
  if (deferredIds.length > 0) throw new PushDeferredError(deferredIds.length);
}
