import { buildCoverTimeline } from '@vos/domain/warranty/timeline';

const EXTENSION = { years: 2, startsOn: '2028-03-16', endsOn: '2030-03-16', kmLimit: 150_000 };
const VEHICLE = {
  deliveredOn: '2025-03-15',
  standardWarrantyYears: 3,
  standardWarrantyKm: 100_000,
  odometerKm: 12_000,
  warrantyPurchases: [{ ...EXTENSION, status: 'ACTIVE' }],
};

test('a PENDING purchase is not drawn as cover, and the longest offer is', () => {
  const vehicle = { ...VEHICLE, warrantyPurchases: [{ ...EXTENSION, status: 'PENDING' }] };
  const offers = [{ ...EXTENSION, years: 1, endsOn: '2029-03-16' }, EXTENSION];

  expect(buildCoverTimeline(vehicle, offers, '2026-01-01')).toMatchObject([
    { kind: 'standard', startsOn: '2025-03-15', endsOn: '2028-03-15' },
    { kind: 'offered', endsOn: '2030-03-16' },
  ]);
});

test.each([
  ['2028-03-15', [{ hasEnded: false, todayFraction: 1096 / 1097 }, { todayFraction: undefined }]],
  ['2028-03-16', [{ hasEnded: true, todayFraction: undefined }, { todayFraction: 0 }]],
  ['2030-03-17', [{ hasEnded: true }, { hasEnded: true, todayFraction: undefined }]],
])('on %s only the current cover is marked', (now, expected) => {
  expect(buildCoverTimeline(VEHICLE, [], now)).toMatchObject(expected);
});

test('cover has ended once the odometer passes its limit', () => {
  expect(buildCoverTimeline({ ...VEHICLE, odometerKm: 100_001 }, [], '2026-01-01')).toMatchObject([
    { kind: 'standard', hasEnded: true },
    { kind: 'extended', hasEnded: false },
  ]);
});
