import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { buildJsonObject, fetchJson, selectOne } from '../../db/json';
import { requireFound } from '../../http/api-error';
import { vehicles } from '../vehicles/tables';
import { warrantyPurchases as purchases } from './tables';

/** Cover follows the vehicle; any other purchase stays with its buyer. Needs `vehicles` joined. */
export function isPurchaseVisibleTo(userId: SQLWrapper | string): SQL {
  return sql`${userId} = CASE ${purchases.status} WHEN 'ACTIVE' THEN ${vehicles.userId} ELSE ${purchases.userId} END`;
}

export function buildPurchaseJson(userId: SQLWrapper | string) {
  return buildJsonObject({
    id: purchases.id,
    vehicleId: purchases.vehicleId,
    planId: purchases.planId,
    status: purchases.status,
    certificateNo: purchases.certificateNo,
    years: purchases.years,
    kmLimit: purchases.kmLimit,
    price: purchases.price,
    coveredParts: purchases.coveredParts,
    startsOn: purchases.startsOn,
    endsOn: purchases.endsOn,
    odometerKm: purchases.odometerKm,
    paymentId: selectOne(
      sql<string>`${purchases.paymentId}`,
      sql`WHERE ${purchases.userId} = ${userId}`,
    ),
    paidAmount: purchases.paidAmount,
    refundReason: purchases.refundReason,
  });
}

export function selectPurchase(
  userId: SQLWrapper | string,
  id: SQLWrapper | string = sql.placeholder('id'),
) {
  return selectOne(
    buildPurchaseJson(userId),
    sql`
      FROM ${purchases}
      JOIN ${vehicles} ON ${vehicles.id} = ${purchases.vehicleId}
      WHERE ${purchases.id} = ${id} AND ${isPurchaseVisibleTo(userId)}`,
  );
}

export async function getPurchase(db: Queryable, userId: string, id: string) {
  return requireFound(await fetchJson(db, selectPurchase(userId, id)));
}
