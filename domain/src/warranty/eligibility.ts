import { addDaysToDate, toIndiaDate, type Instant, type IsoDate } from '../values/india-time';
import type { WarrantyOffer, WarrantyOffers, WarrantyPlan } from './contract';
import {
  getExtendedPeriod,
  hasOverlap,
  type CoverPeriod,
  type StandardTerms,
} from './cover-period';
import type { PurchaseStatus } from './purchase';

/** Why a vehicle has no offer. Where its plans differ, the reason listed first is given. */
export const NO_OFFER_REASONS = [
  'ALREADY_COVERED',
  'ODOMETER_OVER_PLAN_LIMIT',
  'VEHICLE_TOO_OLD',
  'NO_PLANS',
] as const;
type NoOfferReason = (typeof NO_OFFER_REASONS)[number];

interface EligibilityFacts extends StandardTerms {
  odometerKm: number;
  warrantyPurchases: (CoverPeriod & { status: PurchaseStatus })[];
}

function getLastDayToBuy(vehicle: StandardTerms, plan: WarrantyPlan): IsoDate {
  return addDaysToDate(vehicle.deliveredOn, plan.maxVehicleAgeDays);
}

/** Returns undefined when `vehicle` is eligible for `plan`. */
export function findIneligibility(
  vehicle: EligibilityFacts,
  plan: WarrantyPlan,
  now: Instant,
): Exclude<NoOfferReason, 'NO_PLANS'> | undefined {
  const period = getExtendedPeriod(vehicle, plan.years);
  const isCovered = vehicle.warrantyPurchases.some(
    (purchase) => purchase.status === 'ACTIVE' && hasOverlap(purchase, period),
  );
  if (isCovered) return 'ALREADY_COVERED';
  if (toIndiaDate(now) > getLastDayToBuy(vehicle, plan)) return 'VEHICLE_TOO_OLD';
  if (vehicle.odometerKm > plan.maxOdometerKm) return 'ODOMETER_OVER_PLAN_LIMIT';
  return undefined;
}

export function listOffers(
  vehicle: EligibilityFacts & { warrantyPlans: WarrantyPlan[] },
  now: Instant,
): WarrantyOffers {
  const items: WarrantyOffer[] = [];
  const reasons = new Set<NoOfferReason>();

  for (const plan of vehicle.warrantyPlans) {
    const reason = findIneligibility(vehicle, plan, now);
    if (reason) {
      reasons.add(reason);
    } else {
      const lastDayToBuy = getLastDayToBuy(vehicle, plan);
      items.push({ ...plan, ...getExtendedPeriod(vehicle, plan.years), lastDayToBuy });
    }
  }

  if (items.length > 0) return { items, noOfferReason: null };
  const noOfferReason = NO_OFFER_REASONS.find((reason) => reasons.has(reason)) ?? 'NO_PLANS';
  return { items, noOfferReason };
}
