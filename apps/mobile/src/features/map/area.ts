import { type Bounds, GRID_DEGREES } from '@hereabouts/contract';
import type { Viewport } from '../../device/maps';
import { encloses, heightOf, widthOf } from './bounds';

const MARGIN_SHARE = 0.3;

/** What the map fetches and draws: the viewport with a margin, so that a small pan needs nothing. */
export interface Area {
  bounds: Bounds;
  zoom: number;
}

// The map starts centred on the member. Edges on the grid keep that point out of logged addresses.
function onGrid(degrees: number, round: (cells: number) => number): number {
  return Number((round(degrees / GRID_DEGREES) * GRID_DEGREES).toFixed(3));
}

function areaAround({ bounds, zoom }: Viewport): Area {
  const across = widthOf(bounds) * MARGIN_SHARE;
  const up = heightOf(bounds) * MARGIN_SHARE;
  return {
    zoom,
    bounds: {
      west: onGrid(bounds.west - across, Math.floor),
      south: Math.max(-90, onGrid(bounds.south - up, Math.floor)),
      east: onGrid(bounds.east + across, Math.ceil),
      north: Math.min(90, onGrid(bounds.north + up, Math.ceil)),
    },
  };
}

/** Keeps `current` while it serves. Zooming in takes a new area, whose cells may turn into pins. */
export function areaFor(viewport: Viewport, current: Area | null): Area {
  const stillServes =
    current && encloses(current.bounds, viewport.bounds) && viewport.zoom < current.zoom + 0.75;
  return stillServes ? current : areaAround(viewport);
}
