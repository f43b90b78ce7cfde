import { findIneligibility, listOffers } from '@vos/domain/warranty/eligibility';

const NOW = '2026-06-01T06:00:00Z';
const PLAN = { id: 'two-years', years: 2, maxVehicleAgeDays: 1095, maxOdometerKm: 80_000 };
// The plan would cover 2027-01-18 to 2029-01-18.
const VEHICLE = {
  deliveredOn: '2024-01-17',
  standardWarrantyYears: 3,
  odometerKm: 12_000,
  warrantyPurchases: [],
};

test.each([
  ['2027-01-16T18:29:59.999Z', undefined],
  ['2027-01-16T18:30:00.000Z', 'VEHICLE_TOO_OLD'],
])('the age limit ends at midnight in India: at %s the reason is %s', (now, expected) => {
  expect(findIneligibility(VEHICLE, PLAN, now)).toBe(expected);
});

test.each([
  [80_000, undefined],
  [80_001, 'ODOMETER_OVER_PLAN_LIMIT'],
])('at %i km the reason is %s', (odometerKm, expected) => {
  expect(findIneligibility({ ...VEHICLE, odometerKm }, PLAN, NOW)).toBe(expected);
});

test.each([
  ['ACTIVE', '2027-01-18', '2028-01-18', 'ALREADY_COVERED'],
  ['ACTIVE', '2026-01-18', '2027-01-18', 'ALREADY_COVERED'],
  ['ACTIVE', '2029-01-18', '2030-01-18', 'ALREADY_COVERED'],
  ['ACTIVE', '2026-01-17', '2027-01-17', undefined],
  ['ACTIVE', '2029-01-19', '2030-01-19', undefined],
  ['FAILED', '2027-01-18', '2029-01-18', undefined],
  ['REFUNDED', '2027-01-18', '2029-01-18', undefined],
])('with a purchase %s from %s to %s the reason is %s', (status, startsOn, endsOn, expected) => {
  const warrantyPurchases = [{ status, startsOn, endsOn }];

  expect(findIneligibility({ ...VEHICLE, warrantyPurchases }, PLAN, NOW)).toBe(expected);
});

test('only eligible plans are offered, with their dates and the last day to buy', () => {
  const warrantyPlans = [{ ...PLAN, id: 'closed', maxVehicleAgeDays: 30 }, PLAN];

  expect(listOffers({ ...VEHICLE, warrantyPlans }, NOW)).toEqual({
    items: [{ ...PLAN, startsOn: '2027-01-18', endsOn: '2029-01-18', lastDayToBuy: '2027-01-16' }],
    noOfferReason: null,
  });
});

test.each([
  ['NO_PLANS', []],
  ['VEHICLE_TOO_OLD', [{ maxVehicleAgeDays: 30, maxOdometerKm: 1000 }]],
  ['ODOMETER_OVER_PLAN_LIMIT', [{ maxVehicleAgeDays: 30 }, { maxOdometerKm: 1000 }]],
])('an empty list of offers is explained by %s', (noOfferReason, limits) => {
  const warrantyPlans = limits.map((limit) => ({ ...PLAN, ...limit }));

  expect(listOffers({ ...VEHICLE, warrantyPlans }, NOW)).toEqual({ items: [], noOfferReason });
});
