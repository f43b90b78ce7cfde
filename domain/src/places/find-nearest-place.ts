import { getDistanceKm, type Position } from '../values/position';
import { listPlaces, type Place } from './places';

export function findNearestPlace(position: Position): { place: Place; distanceKm: number } {
  return listPlaces()
    .map((place) => ({ place, distanceKm: getDistanceKm(position, place) }))
    .reduce((nearest, candidate) =>
      candidate.distanceKm < nearest.distanceKm ? candidate : nearest,
    );
}
