import { TZDate } from '@date-fns/tz';
import {
  type Bounds,
  GRID_DEGREES,
  horizonOf,
  type MapQuery,
  type Point,
} from '@hereabouts/contract';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../core/context';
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

export type EventsOnMap = SelectQueryBuilder<Tables & { shown: ShownRow }, 'shown', object>;

function isWithin(column: string, bounds: Bounds, margin = 0): RawBuilder<boolean> {
  const inEachBox = splitAt180(bounds).map(
    ({ west, south, east, north }) => sql`${sql.ref(column)} <@ box(
      point(${west - margin}, ${south - margin}), point(${east + margin}, ${north + margin})
    )`,
  );
  return sql`(${sql.join(inEachBox, sql` or `)})`;
}

/** The events on this viewer's map, to select from. PostgreSQL skips the columns that go unused. */
export function eventsOnMap(
  ctx: Context,
  viewerId: string,
  query: MapQuery & { ids?: string[] },
): EventsOnMap {
  const { bbox, categories, when, timeZone, ids } = query;
  const horizon = horizonOf(when, new TZDate(ctx.now(), timeZone));
  const seesDetails = canSeeEventDetails(viewerId);

  let nearby = ctx.db
    .selectFrom('events')
    .selectAll()
    .select([
      sql<Point>`case when ${seesDetails} then location else pin end`.as('spot'),
      seesDetails.as('seesDetails'),
      isGoing(viewerId).as('isGoing'),
    ])
    .where('status', '=', sql.lit('scheduled'))
    .where('finishAt', '>', ctx.now())
    // The index knows only `pin`, which is at most half a cell from the point that a guest sees.
    .where(isWithin('pin', bbox, GRID_DEGREES / 2))
    .where(canSeeEvent(viewerId))
    // Keeps this a step of its own. Merged with the next, it would work out `spot` at every use.
    .offset(sql.lit(0));
  if (categories.length > 0) nearby = nearby.where(isAnyOf('category', categories));
  if (horizon) nearby = nearby.where('startAt', '<', horizon);
  if (ids) nearby = nearby.where(isAnyOf('id', ids));

  return ctx.db.selectFrom(nearby.as('shown')).where(isWithin('spot', bbox));
}
