import { SECOND_MS } from '@vos/domain/values/duration';
import { getEarliestCheckTime } from '@vos/domain/warranty/settlement';
import { inArray, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { settlePurchase } from './settle-purchase';
import { warrantyPurchases as purchases } from './tables';

const BATCH_SIZE = 5;
// A run ends before the next one starts, so that a slow provider occupies only one worker.
const MAX_RUN_DURATION_MS = 50 * SECOND_MS;

/** Postpones the rows that it returns, so that a concurrent run skips them and a crash loses none. */
function claimBatch({ db, clock }: Context, dueBy: Date) {
  const dueIds = db
    .select({ id: purchases.id })
    .from(purchases)
    .where(lte(purchases.nextCheckAt, dueBy))
    .orderBy(purchases.nextCheckAt)
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });

  return db
    .update(purchases)
    .set({ nextCheckAt: getEarliestCheckTime(clock.now()) })
    .where(inArray(purchases.id, dueIds))
    .returning({ id: purchases.id, vehicleId: purchases.vehicleId });
}

/** Settles what phones abandoned, looks for late money and retries refunds. */
export async function settleDuePurchases(context: Context): Promise<void> {
  const startedAt = context.clock.now();
  const deadline = performance.now() + MAX_RUN_DURATION_MS;
  while (performance.now() < deadline) {
    const batch = await claimBatch(context, startedAt);
    if (batch.length === 0) return;
    await Promise.all(
      batch.map((purchase) => settlePurchase(context, purchase, { isCancelled: false })),
    );
  }
}
