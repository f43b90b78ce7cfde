import { isDecided, type SettlementFacts } from '@vos/domain/warranty/settlement';
import type { Context } from '../../context';
import type { RouteRequest } from '../../http/router';
import { getPurchase } from './select-purchase';
import { settlePurchase } from './settle-purchase';

/** The request only triggers the check: the provider's record decides the status. */
export async function checkPayment(
  context: Context,
  { userId, params }: RouteRequest<`POST /warranty-purchases/:id/${'confirm' | 'cancel'}`>,
  options: Pick<SettlementFacts, 'isCancelled'>,
) {
  const purchase = await getPurchase(context.db, userId, params.id);
  if (isDecided(purchase)) return purchase;

  await settlePurchase(context, purchase, options);
  return getPurchase(context.db, userId, params.id);
}
