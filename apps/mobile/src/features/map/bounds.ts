import type { Bounds, Point } from '@hereabouts/contract';
import { wrapLongitude } from '../../core/place/longitude';
import { degreesPerPoint } from '../../device/maps';

export function widthOf({ west, east }: Bounds): number {
  return east - west;
}

export function heightOf({ south, north }: Bounds): number {
  return north - south;
}

export function middleOf({ west, south, east, north }: Bounds): Point {
  return { latitude: (south + north) / 2, longitude: wrapLongitude((west + east) / 2) };
}

export function boundsAt({ latitude, longitude }: Point): Bounds {
  return { west: longitude, south: latitude, east: longitude, north: latitude };
}

export function boundsAround(parts: Bounds[]): Bounds {
  return {
    west: Math.min(...parts.map(({ west }) => west)),
    south: Math.min(...parts.map(({ south }) => south)),
    east: Math.max(...parts.map(({ east }) => east)),
    north: Math.max(...parts.map(({ north }) => north)),
  };
}

export function encloses(outer: Bounds, inner: Bounds): boolean {
  if (inner.south < outer.south || inner.north > outer.north) return false;
  const degreesEastward = (((inner.west - outer.west) % 360) + 360) % 360;
  return widthOf(outer) >= 360 || degreesEastward + widthOf(inner) <= widthOf(outer);
}

export function contains(bounds: Bounds, point: Point): boolean {
  return encloses(bounds, boundsAt(point));
}

/** The bounds as the server takes them. */
export function toBbox(bounds: Bounds): string {
  const isWholeGlobe = widthOf(bounds) >= 360;
  const west = isWholeGlobe ? -180 : wrapLongitude(bounds.west);
  const east = isWholeGlobe ? 180 : wrapLongitude(bounds.east);
  return [west, bounds.south, east, bounds.north].join(',');
}

/** The degrees under one point of the screen near `point`. The map stretches towards the poles. */
export function scaleAt(point: Point, zoom: number): { across: number; up: number } {
  const across = degreesPerPoint(zoom);
  return { across, up: across * Math.cos((point.latitude * Math.PI) / 180) };
}
