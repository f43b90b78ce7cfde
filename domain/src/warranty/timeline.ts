import { countDaysBetween, toIndiaDate, type Instant } from '../values/india-time';
import type { WarrantyOffer, WarrantyPurchase } from './contract';
import { getStandardPeriod, type CoverPeriod, type StandardTerms } from './cover-period';

interface Cover extends CoverPeriod {
  /** `offered` is the longest cover that could still be bought. */
  kind: 'standard' | 'extended' | 'offered';
  kmLimit: number;
}

export interface CoverSegment extends Cover {
  dayCount: number;
  hasEnded: boolean;
  /** Where today falls in the segment, from 0 to 1, or undefined if outside it. */
  todayFraction: number | undefined;
}

interface TimelineFacts extends StandardTerms {
  odometerKm: number;
  standardWarrantyKm: number;
  warrantyPurchases: WarrantyPurchase[];
}

function listCovers(vehicle: TimelineFacts, offers: WarrantyOffer[]): Cover[] {
  const standard: Cover = {
    ...getStandardPeriod(vehicle),
    kind: 'standard',
    kmLimit: vehicle.standardWarrantyKm,
  };
  const purchase = vehicle.warrantyPurchases.find(({ status }) => status === 'ACTIVE');
  if (purchase) return [standard, { ...purchase, kind: 'extended' }];

  const [longestOffer] = [...offers].sort((first, second) => second.years - first.years);
  return longestOffer ? [standard, { ...longestOffer, kind: 'offered' }] : [standard];
}

export function buildCoverTimeline(
  vehicle: TimelineFacts,
  offers: WarrantyOffer[],
  now: Instant,
): CoverSegment[] {
  const today = toIndiaDate(now);
  return listCovers(vehicle, offers).map(({ kind, startsOn, endsOn, kmLimit }) => {
    const dayCount = countDaysBetween(startsOn, endsOn) + 1;
    const isCurrent = startsOn <= today && today <= endsOn;
    return {
      kind,
      startsOn,
      endsOn,
      kmLimit,
      dayCount,
      hasEnded: today > endsOn || vehicle.odometerKm > kmLimit,
      todayFraction: isCurrent ? countDaysBetween(startsOn, today) / dayCount : undefined,
    };
  });
}
