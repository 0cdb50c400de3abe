import { TZDate } from '@date-fns/tz';
import {
  type Bounds,
  GRID_DEGREES,
  horizonOf,
  type MapQuery,
  type Point,
} from '@hereabouts/contract';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../core/database';
import { isAnyOf } from '../../core/sql';
import type { Tables } from '../../core/tables';
import type { EventRow } from '../../core/tables/events';
import { canSeeEvent, canSeeEventDetails, isGoing } from '../access/events';
import { splitAt180 } from './split-bounds';

interface ShownRow extends EventRow {
  /** Where this viewer sees the event: an outsider gets a private event's coarse point. */
  spot: Point;
  seesDetails: boolean;
  isGoing: boolean;
}

type EventsOnMap = SelectQueryBuilder<Tables & { shown: ShownRow }, 'shown', object>;

/** What one viewer asks of the map, as values that a query can bind. */
export interface MapSearch {
  viewerId: string;
  now: Date;
  horizon: Date | null;
  categories: string[] | null;
  ids: string[] | null;
  /** The viewport. It has a second box when it crosses longitude 180. */
  view: string;
  viewPast180: string | null;
  /** The index knows only `pin`, which is at most half a cell from the point that a guest sees. */
  reach: string;
  reachPast180: string | null;
}

function toBox({ west, south, east, north }: Bounds, margin = 0): string {
  return `(${west - margin},${south - margin}),(${east + margin},${north + margin})`;
}

export function toMapSearch(viewerId: string, query: MapQuery, now: Date): MapSearch {
  const [before180, past180] = splitAt180(query.bbox);
  return {
    viewerId,
    now,
    horizon: horizonOf(query.when, new TZDate(now, query.timeZone)),
    categories: query.categories.length > 0 ? query.categories : null,
    ids: null,
    view: toBox(before180),
    viewPast180: past180 ? toBox(past180) : null,
    reach: toBox(before180, GRID_DEGREES / 2),
    reachPast180: past180 ? toBox(past180, GRID_DEGREES / 2) : null,
  };
}

function isWithin(column: string, ...boxes: (string | null)[]): RawBuilder<boolean> {
  const inEachBox = boxes.filter(Boolean).map((box) => sql`${sql.ref(column)} <@ ${box}::box`);
  return sql`(${sql.join(inEachBox, sql` or `)})`;
}

/** The events on this viewer's map, to select from. PostgreSQL skips the columns that go unused. */
export function eventsOnMap(db: Database, search: MapSearch): EventsOnMap {
  const { viewerId, now, horizon, categories, ids } = search;
  const seesDetails = canSeeEventDetails(viewerId);

  let nearby = db
    .selectFrom('events')
    .selectAll()
    .select([
      sql<Point>`case when ${seesDetails} then location else pin end`.as('spot'),
      seesDetails.as('seesDetails'),
      isGoing(viewerId).as('isGoing'),
    ])
    .where('status', '=', sql.lit('scheduled'))
    .where('finishAt', '>', now)
    .where(isWithin('pin', search.reach, search.reachPast180))
    .where(canSeeEvent(viewerId))
    // Keeps this a step of its own. Merged with the next, it would work out `spot` at every use.
    .offset(sql.lit(0));
  if (categories) nearby = nearby.where(isAnyOf('category', categories));
  if (horizon) nearby = nearby.where('startAt', '<', horizon);
  if (ids) nearby = nearby.where(isAnyOf('id', ids));

  return db.selectFrom(nearby.as('shown')).where(isWithin('spot', search.view, search.viewPast180));
}
