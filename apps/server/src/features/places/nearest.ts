import { haversineKm, type Point } from '@hereabouts/contract';
import type { Entry } from './table';

const PEOPLE_PER_SQUARE_KM = 2000;

/**
 * The tables have no borders, so a town is taken to be a disc that holds its people. Inside it this
 * runs from -1 at the centre to 0 at the edge, and outside it is the kilometres to the edge.
 * That way the outskirts of a large city belong to it, and not to the nearer centre of a suburb.
 */
export function distanceToEdge(point: Point, town: Entry): number {
  const radiusKm = Math.sqrt(town.size / PEOPLE_PER_SQUARE_KM / Math.PI);
  const km = haversineKm(point, town);
  return km < radiusKm ? km / radiusKm - 1 : km - radiusKm;
}

/** The entries whose distance is within `limit`, nearest first. */
export function nearestFirst(
  entries: Entry[],
  distanceOf: (entry: Entry) => number,
  limit = Infinity,
): Entry[] {
  return entries
    .map((entry) => ({ entry, distance: distanceOf(entry) }))
    .filter(({ distance }) => distance <= limit)
    .sort((a, b) => a.distance - b.distance)
    .map(({ entry }) => entry);
}

/** A cheap first cut: the entries within a degree or two of the point. */
export function around(point: Point, entries: Entry[]): Entry[] {
  return entries.filter(
    ({ latitude, longitude }) =>
      Math.abs(latitude - point.latitude) < 1 && Math.abs(longitude - point.longitude) < 2,
  );
}
