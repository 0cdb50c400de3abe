import type { Bounds, MapContent, MapEvent } from '@hereabouts/contract';
import { contains } from './bounds';
import { type Cluster, countIn } from './clustering';

/** What lies in the viewport. */
export interface Here {
  count: number;
  /** Soonest first. */
  events: MapEvent[];
  /** The fullest counted cell, where there are more events than can be listed. */
  busiest: Cluster | undefined;
}

export function whatIsHere(content: MapContent, bounds: Bounds | undefined): Here {
  const isHere = ({ location }: MapEvent | Cluster): boolean =>
    !!bounds && contains(bounds, location);
  const cells = content.cells.filter(isHere).sort((a, b) => b.count - a.count);
  const events = content.events
    .filter(isHere)
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  return { count: events.length + countIn(cells), events, busiest: cells[0] };
}
