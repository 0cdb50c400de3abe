import type { Bounds, MapCell, Point } from '@hereabouts/contract';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import { eventsOnMap, type MapSearch } from './on-map';
import { pointToMetre, toMetre } from './rounding';

/** Few enough that a lone event in every cell still fits in a reply. */
const MAX_CELLS_ACROSS = 20;

/** A power of two, so that the grid stays where it is while the map pans. */
function cellDegreesFor({ west, south, east, north }: Bounds): number {
  const span = Math.max(east - west, north - south, 1e-5);
  return 2 ** Math.ceil(Math.log2(span / MAX_CELLS_ACROSS));
}

function toCell(row: Bounds & Point & { count: number }): MapCell {
  return {
    count: row.count,
    location: pointToMetre(row),
    bounds: {
      west: toMetre(row.west),
      south: toMetre(row.south),
      east: toMetre(row.east),
      north: toMetre(row.north),
    },
  };
}

interface Counted {
  cells: MapCell[];
  /** The events that have a cell to themselves, and are better shown as pins. */
  loneIds: string[];
}

export async function countInCells(
  db: Database,
  search: MapSearch,
  bounds: Bounds,
): Promise<Counted> {
  const size = cellDegreesFor(bounds);
  const rows = await eventsOnMap(db, search)
    .select([
      sql<number>`count(*)`.as('count'),
      sql<string>`(array_agg(id))[1]`.as('firstId'),
      sql<number>`avg(spot[0])`.as('longitude'),
      sql<number>`avg(spot[1])`.as('latitude'),
      sql<number>`min(spot[0])`.as('west'),
      sql<number>`min(spot[1])`.as('south'),
      sql<number>`max(spot[0])`.as('east'),
      sql<number>`max(spot[1])`.as('north'),
    ])
    .groupBy(sql`floor(spot[0] / ${size}), floor(spot[1] / ${size})`)
    .execute();

  return {
    cells: rows.filter(({ count }) => count > 1).map(toCell),
    loneIds: rows.filter(({ count }) => count === 1).map(({ firstId }) => firstId),
  };
}
