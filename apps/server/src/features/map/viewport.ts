import type { MapContent, MapQuery } from '@hereabouts/contract';
import type { Context } from '../../core/context';
import type { Viewer } from '../../core/sessions';
import { countInCells } from './cells';
import { toMapSearch } from './on-map';
import { readPins } from './pins';

export async function readViewport(
  ctx: Context,
  viewer: Viewer,
  query: MapQuery,
): Promise<MapContent> {
  const search = toMapSearch(viewer.id, query, ctx.now());
  const events = await readPins(ctx.db, viewer, search);
  if (events) return { events, cells: [] };

  const { cells, loneIds } = await countInCells(ctx.db, search, query.bbox);
  const loneEvents = await readPins(ctx.db, viewer, { ...search, ids: loneIds });
  return { events: loneEvents ?? [], cells };
}
