import { type NewEvent, type Point, snapToGrid } from '@hereabouts/contract';
import type { RawBuilder } from 'kysely';
import { sqlPoint } from '../../core/sql';
import { timeZoneAt } from '../places/time-zone';

interface Site {
  location: RawBuilder<Point>;
  pin: RawBuilder<Point>;
  timeZone: string;
}

/** The columns that follow from where an event is and who may know it. */
export function toSite({ location, visibility }: Pick<NewEvent, 'location' | 'visibility'>): Site {
  return {
    location: sqlPoint(location),
    pin: sqlPoint(visibility === 'private' ? snapToGrid(location) : location),
    timeZone: timeZoneAt(location),
  };
}
