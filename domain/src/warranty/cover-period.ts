import { addDaysToDate, addMonthsToDate, type IsoDate } from '../values/india-time';

/** Both days are covered. */
export interface CoverPeriod {
  startsOn: IsoDate;
  endsOn: IsoDate;
}

export interface StandardTerms {
  deliveredOn: IsoDate;
  standardWarrantyYears: number;
}

function buildPeriod(startsOn: IsoDate, years: number): CoverPeriod {
  return { startsOn, endsOn: addMonthsToDate(startsOn, years * 12) };
}

export function getStandardPeriod(vehicle: StandardTerms): CoverPeriod {
  return buildPeriod(vehicle.deliveredOn, vehicle.standardWarrantyYears);
}

export function getExtendedPeriod(vehicle: StandardTerms, years: number): CoverPeriod {
  return buildPeriod(addDaysToDate(getStandardPeriod(vehicle).endsOn, 1), years);
}

export function hasOverlap(first: CoverPeriod, second: CoverPeriod): boolean {
  return first.startsOn <= second.endsOn && second.startsOn <= first.endsOn;
}
