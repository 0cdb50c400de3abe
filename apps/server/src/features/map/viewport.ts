import {
  type Bounds,
  type MapCell,
  type MapContent,
  type MapEvent,
  type MapQuery,
  MAX_PINS,
  type Point,
  PRIVATE_EVENT_TITLE,
  roundedDistanceKm,
} from '@hereabouts/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../core/context';
import type { Viewer } from '../../core/sessions';
import { isAnyOf } from '../../core/sql';
import { withOffsetOf } from '../../core/zoned-time';
import { canSeeEventDetails, isGoing } from '../access/events';
import { isOnMap, shownPoint } from './on-map';

const MAX_CELLS_ACROSS = 20;

interface CellRow extends Bounds, Point {
  count: number;
  firstId: string;
}

/** Five decimals are about a metre. More would only make the reply larger. */
function toMetre(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

function rounded({ latitude, longitude }: Point): Point {
  return { latitude: toMetre(latitude), longitude: toMetre(longitude) };
}

/** Null when more events match than a reply may hold. */
async function readPins(
  ctx: Context,
  viewer: Viewer,
  matches: RawBuilder<boolean>,
): Promise<MapEvent[] | null> {
  const rows = await ctx.db
    .selectFrom('events')
    .select(['id', 'title', 'category', 'startAt', 'endAt', 'timeZone', 'visibility'])
    .select([
      shownPoint(viewer.id).as('location'),
      canSeeEventDetails(viewer.id).as('seesDetails'),
      isGoing(viewer.id).as('isGoing'),
    ])
    .where(matches)
    .limit(MAX_PINS + 1)
    .execute();
  if (rows.length > MAX_PINS) return null;

  return rows.map(({ seesDetails, ...row }) => ({
    ...row,
    title: seesDetails ? row.title : PRIVATE_EVENT_TITLE,
    startAt: withOffsetOf(row.timeZone, row.startAt),
    endAt: row.endAt && withOffsetOf(row.timeZone, row.endAt),
    location: rounded(row.location),
    distanceKm: roundedDistanceKm(viewer.position, row.location),
  }));
}

/** A power of two, so that the grid stays where it is while the map pans. */
function cellDegreesFor({ west, south, east, north }: Bounds): number {
  const span = Math.max(east - west, north - south, 1e-5);
  return 2 ** Math.ceil(Math.log2(span / MAX_CELLS_ACROSS));
}

async function countByCell(
  ctx: Context,
  viewer: Viewer,
  matches: RawBuilder<boolean>,
  cellDegrees: number,
): Promise<CellRow[]> {
  const { rows } = await sql<CellRow>`
    select count(*), (array_agg(id))[1] as first_id,
      avg(spot[0]) as longitude, min(spot[0]) as west, max(spot[0]) as east,
      avg(spot[1]) as latitude, min(spot[1]) as south, max(spot[1]) as north
    from (select id, ${shownPoint(viewer.id)} as spot from events where ${matches}) as shown
    group by floor(spot[0] / ${cellDegrees}), floor(spot[1] / ${cellDegrees})
  `.execute(ctx.db);
  return rows;
}

function toCell(row: CellRow): MapCell {
  return {
    count: row.count,
    location: rounded(row),
    bounds: {
      west: toMetre(row.west),
      south: toMetre(row.south),
      east: toMetre(row.east),
      north: toMetre(row.north),
    },
  };
}

export async function readViewport(
  ctx: Context,
  viewer: Viewer,
  query: MapQuery,
): Promise<MapContent> {
  const matches = isOnMap(viewer.id, query, ctx.now());
  const events = await readPins(ctx, viewer, matches);
  if (events) return { events, cells: [] };

  const cells = await countByCell(ctx, viewer, matches, cellDegreesFor(query.bbox));
  const loneIds = cells.filter(({ count }) => count === 1).map(({ firstId }) => firstId);
  return {
    events: (await readPins(ctx, viewer, isAnyOf('events.id', loneIds))) ?? [],
    cells: cells.filter(({ count }) => count > 1).map(toCell),
  };
}
