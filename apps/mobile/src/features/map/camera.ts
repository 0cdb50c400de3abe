import type { Bounds, Point } from '@hereabouts/contract';
import { type Camera, type Viewport, ZOOM } from '../../device/maps';
import { heightOf, middleOf, scaleAt, widthOf } from './bounds';

const FIT_SHARE = 0.7;
const CLEAR_OF_CARD_POINTS = 64;

/** The camera that fits a cluster's events. Events on one spot take it to street level. */
export function cameraToFit(bounds: Bounds, viewport: Viewport): Camera {
  const growth = Math.min(
    widthOf(viewport.bounds) / widthOf(bounds),
    heightOf(viewport.bounds) / heightOf(bounds),
  );
  const fittingZoom = Math.min(viewport.zoom + Math.log2(growth * FIT_SHARE), ZOOM.street);
  // However wide the cluster is, a tap must lead closer to its pins.
  const zoom = Math.min(Math.max(fittingZoom, viewport.zoom + 1), ZOOM.max);
  return { centre: middleOf(bounds), zoom };
}

/** The camera that lifts a pin above the middle, clear of its card. Null if it is there already. */
export function cameraToLift(point: Point, { centre, zoom }: Viewport): Camera | null {
  const latitude = point.latitude - CLEAR_OF_CARD_POINTS * scaleAt(point, zoom).up;
  return latitude < centre.latitude ? { centre: { ...centre, latitude }, zoom } : null;
}
