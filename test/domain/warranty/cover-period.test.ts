import { addDaysToDate, countDaysBetween } from '@vos/domain/values/india-time';
import { getExtendedPeriod, getStandardPeriod } from '@vos/domain/warranty/cover-period';
import fc from 'fast-check';

const yearCounts = fc.integer({ min: 1, max: 10 });
const vehicles = fc.record({
  deliveredOn: fc.nat(10_000).map((dayCount) => addDaysToDate('2010-01-01', dayCount)),
  standardWarrantyYears: yearCounts,
});

test.each([
  ['2025-03-15', '2028-03-16', '2030-03-16'],
  ['2024-02-29', '2027-03-01', '2029-03-01'],
  ['2025-02-28', '2028-02-29', '2030-02-28'],
  ['2024-12-31', '2028-01-01', '2030-01-01'],
])('delivered on %s, 3 + 2 years cover %s to %s', (deliveredOn, startsOn, endsOn) => {
  expect(getExtendedPeriod({ deliveredOn, standardWarrantyYears: 3 }, 2)).toEqual({
    startsOn,
    endsOn,
  });
});

test('extended cover starts the day after standard cover ends', () => {
  fc.assert(
    fc.property(vehicles, yearCounts, (vehicle, years) => {
      const { startsOn } = getExtendedPeriod(vehicle, years);

      expect(countDaysBetween(getStandardPeriod(vehicle).endsOn, startsOn)).toBe(1);
    }),
  );
});

test('extended cover that starts on any day but 29 February ends on its anniversary', () => {
  fc.assert(
    fc.property(vehicles, yearCounts, (vehicle, years) => {
      const { startsOn, endsOn } = getExtendedPeriod(vehicle, years);
      fc.pre(!startsOn.endsWith('02-29'));

      expect(endsOn).toBe(`${Number(startsOn.slice(0, 4)) + years}${startsOn.slice(4)}`);
    }),
  );
});
