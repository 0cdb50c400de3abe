import type { MapContent, MapQuery } from '@hereabouts/contract';
import type { Context } from '../../core/context';
import type { Viewer } from '../../core/sessions';
import { countInCells } from './cells';
import { eventsOnMap } from './on-map';
import { readPins } from './pins';

export async function readViewport(
  ctx: Context,
  viewer: Viewer,
  query: MapQuery,
): Promise<MapContent> {
  const onMap = eventsOnMap(ctx, viewer.id, query);
  const events = await readPins(onMap, viewer);
  if (events) return { events, cells: [] };

  const { cells, loneIds } = await countInCells(onMap, query.bbox);
  const loneEvents = await readPins(
    eventsOnMap(ctx, viewer.id, { ...query, ids: loneIds }),
    viewer,
  );
  return { events: loneEvents ?? [], cells };
}
