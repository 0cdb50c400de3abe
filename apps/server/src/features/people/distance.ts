import { EARTH_RADIUS_KM, type Point } from '@hereabouts/contract';
import { type RawBuilder, sql } from 'kysely';
import { sqlPoint } from '../../core/sql';

// Each of these reads a row of `presence`.

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The contract's `haversineKm`, in SQL. */
export function kmFrom({ latitude, longitude }: Point): RawBuilder<number> {
  return sql`${sql.lit(2 * EARTH_RADIUS_KM)} * asin(least(1, sqrt(
    sin(radians(position[1] - ${latitude}) / 2) ^ 2
    + sin(radians(position[0] - ${longitude}) / 2) ^ 2
      * cos(radians(position[1])) * ${Math.cos(latitude * RADIANS_PER_DEGREE)}
  )))`;
}

/** The index can search a box but not a circle on a globe. */
export function isInBoxAround({ latitude, longitude }: Point, km: number): RawBuilder<boolean> {
  const angle = km / EARTH_RADIUS_KM;
  const halfHeight = angle / RADIANS_PER_DEGREE;
  const holdsPole = Math.abs(latitude) + halfHeight >= 90;
  const halfWidth = holdsPole
    ? 180
    : Math.asin(Math.sin(angle) / Math.cos(latitude * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;

  // A box that runs past longitude 180 comes in again on the other side of the map.
  const middles = [longitude - 360, longitude, longitude + 360].filter(
    (middle) => Math.abs(middle) - halfWidth <= 180,
  );
  const inBoxes = middles.map((middle) => {
    const southWest = sqlPoint({ latitude: latitude - halfHeight, longitude: middle - halfWidth });
    const northEast = sqlPoint({ latitude: latitude + halfHeight, longitude: middle + halfWidth });
    return sql`position <@ box(${southWest}, ${northEast})`;
  });
  return sql`(${sql.join(inBoxes, sql` or `)})`;
}
