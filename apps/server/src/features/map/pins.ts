import {
  type MapEvent,
  MAX_PINS,
  PRIVATE_EVENT_TITLE,
  roundedDistanceKm,
} from '@hereabouts/contract';
import { sql } from 'kysely';
import { compileOnce } from '../../core/compile-once';
import type { Database } from '../../core/database';
import type { Viewer } from '../../core/sessions';
import { withOffsetOf } from '../../core/zoned-time';
import { eventsOnMap, type MapSearch } from './on-map';
import { pointToMetre } from './rounding';

const selectPins = compileOnce((db, search: MapSearch) =>
  eventsOnMap(db, search)
    .select(['id', 'title', 'category', 'startAt', 'endAt', 'timeZone', 'visibility'])
    .select(['spot', 'seesDetails', 'isGoing'])
    .limit(sql.lit(MAX_PINS + 1)),
);

/** Null when there are more events than a reply may hold. */
export async function readPins(
  db: Database,
  viewer: Viewer,
  search: MapSearch,
): Promise<MapEvent[] | null> {
  const rows = await selectPins(db, search);
  if (rows.length > MAX_PINS) return null;

  return rows.map((row) => ({
    id: row.id,
    title: row.seesDetails ? row.title : PRIVATE_EVENT_TITLE,
    category: row.category,
    startAt: withOffsetOf(row.timeZone, row.startAt),
    endAt: row.endAt && withOffsetOf(row.timeZone, row.endAt),
    timeZone: row.timeZone,
    visibility: row.visibility,
    isGoing: row.isGoing,
    location: pointToMetre(row.spot),
    distanceKm: roundedDistanceKm(viewer.position, row.spot),
  }));
}
