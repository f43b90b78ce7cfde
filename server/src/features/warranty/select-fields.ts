import { sql, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, selectMany } from '../../db/json';
import { selectFromOwnVehicle } from '../vehicles/select-vehicles';
import { vehicles } from '../vehicles/tables';
import { buildPurchaseJson, isPurchaseVisibleTo } from './select-purchase';
import { warrantyPlans as plans, warrantyPurchases as purchases } from './tables';

const planJson = buildJsonObject({
  id: plans.id,
  years: plans.years,
  kmLimit: plans.kmLimit,
  price: plans.price,
  coveredParts: plans.coveredParts,
  maxVehicleAgeDays: plans.maxVehicleAgeDays,
  maxOdometerKm: plans.maxOdometerKm,
});

/** Needs `vehicles` in the enclosing query. */
export function selectVehicleWarrantyFields(userId: SQLWrapper) {
  return {
    standardWarrantyYears: vehicles.standardWarrantyYears,
    standardWarrantyKm: vehicles.standardWarrantyKm,
    warrantyPlans: selectMany(
      planJson,
      sql`
        FROM ${plans}
        WHERE ${plans.model} = ${vehicles.model} AND NOT ${plans.isWithdrawn}
        ORDER BY ${plans.years}, ${plans.kmLimit}`,
    ),
    warrantyPurchases: selectMany(
      buildPurchaseJson(userId),
      sql`
        FROM ${purchases}
        WHERE ${purchases.vehicleId} = ${vehicles.id}
          AND ${purchases.status} <> 'FAILED'
          AND ${isPurchaseVisibleTo(userId)}
        ORDER BY ${purchases.createdAt} DESC`,
    ),
  };
}

export function selectEligibilityFacts(userId: SQLWrapper) {
  return selectFromOwnVehicle(
    userId,
    buildJsonObject({
      deliveredOn: vehicles.deliveredOn,
      odometerKm: vehicles.odometerKm,
      ...selectVehicleWarrantyFields(userId),
    }),
  );
}
