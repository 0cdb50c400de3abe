import { TZDate } from '@date-fns/tz';
import {
  type Bounds,
  GRID_DEGREES,
  horizonOf,
  type MapQuery,
  type Point,
} from '@hereabouts/contract';
import { type RawBuilder, sql } from 'kysely';
import { isAnyOf } from '../../core/sql';
import { canSeeEvent, canSeeEventDetails } from '../access/events';
import { splitAt180 } from './split-bounds';

/** Where this viewer sees a row of `events`: an outsider gets a private event's coarse point. */
export function shownPoint(viewerId: string): RawBuilder<Point> {
  return sql`(case when ${canSeeEventDetails(viewerId)} then events.location else events.pin end)`;
}

function isWithin(point: RawBuilder<unknown>, bounds: Bounds, margin = 0): RawBuilder<boolean> {
  const inEachBox = splitAt180(bounds).map(
    ({ west, south, east, north }) =>
      sql`${point} <@ box(point(${west - margin}, ${south - margin}), point(${east + margin}, ${north + margin}))`,
  );
  return sql`(${sql.join(inEachBox, sql` or `)})`;
}

/** Whether a row of `events` belongs on this viewer's map. */
export function isOnMap(viewerId: string, query: MapQuery, now: Date): RawBuilder<boolean> {
  const { bbox, categories, when, timeZone } = query;
  const horizon = horizonOf(when, new TZDate(now, timeZone));

  const conditions = [
    sql`events.status = 'scheduled' and events.finish_at > ${now}`,
    // The index knows only `pin`, which is at most half a cell from the point that a guest sees.
    isWithin(sql`events.pin`, bbox, GRID_DEGREES / 2),
    isWithin(shownPoint(viewerId), bbox),
    canSeeEvent(viewerId),
  ];
  if (categories.length > 0) conditions.push(isAnyOf('events.category', categories));
  if (horizon) conditions.push(sql`events.start_at < ${horizon}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}
