import { haversineKm, type Place, type Point, type Spot } from '@hereabouts/contract';
import { withOffsetOf } from '../../core/zoned-time';
import { around, distanceToEdge, nearestFirst } from './nearest';
import { allEntries, type Entry } from './table';
import { timeZoneAt } from './time-zone';

const AT_PLACE_KM = 0.15;
const IN_NEIGHBOURHOOD_KM = 1.5;
const BY_CITY_KM = 1;

/** The most exact name that fits: a park, station or venue, then a neighbourhood, then a city. */
function suggestName(point: Point): string | null {
  const nearby = around(point, allEntries());
  const ofKind = (...kinds: Place['kind'][]): Entry[] =>
    nearby.filter(({ kind }) => kinds.includes(kind));
  const kmTo = (entry: Entry): number => haversineKm(point, entry);

  const [best] = [
    ...nearestFirst(ofKind('park', 'station', 'venue'), kmTo, AT_PLACE_KM),
    ...nearestFirst(ofKind('neighbourhood'), kmTo, IN_NEIGHBOURHOOD_KM),
    ...nearestFirst(ofKind('city'), (city) => distanceToEdge(point, city), BY_CITY_KM),
  ];
  return best?.name ?? null;
}

export function describeSpot(point: Point, now: Date): Spot {
  const timeZone = timeZoneAt(point);
  return { name: suggestName(point), timeZone, localTime: withOffsetOf(timeZone, now) };
}
