import type { Place } from '@hereabouts/contract';
import { type Camera, ZOOM } from '../../device/maps';

const PLACE_ZOOMS: Record<Place['kind'], number> = {
  city: ZOOM.city,
  neighbourhood: ZOOM.neighbourhood,
  park: ZOOM.neighbourhood,
  station: ZOOM.blocks,
  venue: ZOOM.blocks,
};

/** The camera that shows a search result with its surroundings. */
export function cameraOn({ location, kind }: Place): Camera {
  return { centre: location, zoom: PLACE_ZOOMS[kind] };
}
