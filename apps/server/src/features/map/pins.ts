import {
  type MapEvent,
  MAX_PINS,
  PRIVATE_EVENT_TITLE,
  roundedDistanceKm,
} from '@hereabouts/contract';
import { sql } from 'kysely';
import type { Viewer } from '../../core/sessions';
import { withOffsetOf } from '../../core/zoned-time';
import type { EventsOnMap } from './on-map';
import { pointToMetre } from './rounding';

/** Null when there are more events than a reply may hold. */
export async function readPins(onMap: EventsOnMap, viewer: Viewer): Promise<MapEvent[] | null> {
  const rows = await onMap
    .select(['id', 'title', 'category', 'startAt', 'endAt', 'timeZone', 'visibility'])
    .select(['spot', 'seesDetails', 'isGoing'])
    .limit(sql.lit(MAX_PINS + 1))
    .execute();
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
