import { SECOND_MS } from '@vos/domain/values/duration';
import { hasOverlap } from '@vos/domain/warranty/cover-period';
import { decideSettlement, type SettlementFacts } from '@vos/domain/warranty/settlement';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { getOnlyRow } from '../../db/rows';
import { queueJob } from '../../jobs/queue-job';
import { vehicles } from '../vehicles/tables';
import { listLivePurchases } from './list-live-purchases';
import { warrantyPurchases as purchases, type PurchaseRow } from './tables';

// A lookup and a refund together fit in the app's 10 s request timeout.
const GATEWAY_TIMEOUT_MS = 4 * SECOND_MS;

type PurchaseIds = Pick<PurchaseRow, 'id' | 'vehicleId'>;

async function recordLookup(
  tx: Queryable,
  { id, vehicleId }: PurchaseIds,
  lookup: Pick<SettlementFacts, 'payment' | 'isCancelled' | 'now'>,
): Promise<PurchaseRow> {
  const { ownerId } = await tx
    .select({ ownerId: vehicles.userId })
    .from(vehicles)
    .where(eq(vehicles.id, vehicleId))
    .for('no key update')
    .then(getOnlyRow);
  const purchase = await tx.select().from(purchases).where(eq(purchases.id, id)).then(getOnlyRow);
  const overlappingStatuses = (await listLivePurchases(tx, vehicleId))
    .filter((other) => other.id !== id && hasOverlap(other, purchase))
    .map(({ status }) => status);
  const isBuyerOwner = ownerId !== null && ownerId === purchase.userId;

  const changes = decideSettlement({ ...lookup, purchase, overlappingStatuses, isBuyerOwner });
  if (changes) await tx.update(purchases).set(changes).where(eq(purchases.id, id));
  if (changes?.status === 'ACTIVE') await queueJob(tx, 'mail_certificate', { purchaseId: id });
  return { ...purchase, ...changes };
}

/**
 * Brings a purchase into line with the provider's record. Safe to repeat and to run concurrently.
 * A failure is logged and leaves `next_check_at` set, so the scheduled job tries again.
 */
export async function settlePurchase(
  { db, clock, logger, paymentGateway }: Context,
  purchase: PurchaseIds,
  { isCancelled }: Pick<SettlementFacts, 'isCancelled'>,
): Promise<void> {
  if (!paymentGateway) return;
  try {
    const now = clock.now();
    const payment = await paymentGateway.findPayment(
      purchase.id,
      AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    );
    const { status, paymentId, refundReason } = await runTransaction(db, (tx) =>
      recordLookup(tx, purchase, { payment, isCancelled, now }),
    );

    if (status === 'FAILED' && refundReason && paymentId) {
      await paymentGateway.refundPayment(paymentId, AbortSignal.timeout(GATEWAY_TIMEOUT_MS));
      await db
        .update(purchases)
        .set({ status: 'REFUNDED', nextCheckAt: null })
        .where(eq(purchases.id, purchase.id));
    }
  } catch (error) {
    logger.warn({ err: error, purchaseId: purchase.id }, 'purchase settlement failed');
  }
}
