import { isDecided, type SettlementFacts } from '@vos/domain/warranty/settlement';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { requireFound } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { vehicles } from '../vehicles/tables';
import { buildPurchaseJson, isPurchaseVisibleTo } from './select-purchase';
import { settlePurchase } from './settle-purchase';
import { warrantyPurchases as purchases } from './tables';

type CheckRequest = RouteRequest<`POST /warranty-purchases/:id/${'confirm' | 'cancel'}`>;

async function getPurchase(db: Queryable, { userId, params }: CheckRequest) {
  const [row] = await db
    .select({ purchase: buildPurchaseJson(userId) })
    .from(purchases)
    .innerJoin(vehicles, eq(vehicles.id, purchases.vehicleId))
    .where(and(eq(purchases.id, params.id), isPurchaseVisibleTo(userId)));
  return requireFound(row).purchase;
}

/** The phone only prompts the check: what was paid is the provider's word alone. */
export async function checkPayment(
  context: Context,
  request: CheckRequest,
  options: Pick<SettlementFacts, 'isCancelled'>,
) {
  const purchase = await getPurchase(context.db, request);
  if (isDecided(purchase)) return purchase;

  await settlePurchase(context, purchase, options);
  return getPurchase(context.db, request);
}
