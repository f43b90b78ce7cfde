import { findNearestPlace } from '@vos/domain/places/find-nearest-place';
import { listPlaces } from '@vos/domain/places/places';
import fc from 'fast-check';

test('a position on the expressway is named by the nearest town', () => {
  const { place, distanceKm } = findNearestPlace({ lat: 18.76, lng: 73.43 });

  expect(place.name).toEqual({ en: 'Lonavala', hi: 'लोनावला' });
  expect(distanceKm).toBeCloseTo(2.6, 0);
});

test("a town's own position is 0 km from the nearest town", () => {
  const places = listPlaces();
  fc.assert(
    fc.property(fc.nat(places.length - 1), (index) => {
      expect(findNearestPlace(places[index]).distanceKm).toBe(0);
    }),
    { numRuns: 20 },
  );
});
