import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { warrantyPurchases as purchases, type PurchaseRow } from './tables';

/** The PENDING and ACTIVE purchases, which cannot change while `tx` holds the vehicle's row lock. */
export function listLivePurchases(tx: Queryable, vehicleId: string): Promise<PurchaseRow[]> {
  return tx
    .select()
    .from(purchases)
    .where(
      and(eq(purchases.vehicleId, vehicleId), inArray(purchases.status, ['PENDING', 'ACTIVE'])),
    );
}
