import type { Bounds } from '@hereabouts/contract';

/** The bounds as one box on the globe, or as two when they cross longitude 180. */
export function splitAt180(bounds: Bounds): [Bounds] | [Bounds, Bounds] {
  if (bounds.east <= 180) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180, east: bounds.east - 360 },
  ];
}
