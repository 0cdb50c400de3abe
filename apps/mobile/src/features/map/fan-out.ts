import type { Point } from '@hereabouts/contract';
import { scaleAt } from './bounds';

/** From the middle of one fanned pin to the next, in points. */
const PIN_SPACING = 54;
const MOST_IN_FIRST_RING = 8;

function ringAround(centre: Point, radius: number, count: number, zoom: number): Point[] {
  const { across, up } = scaleAt(centre, zoom);
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return {
      latitude: centre.latitude + radius * Math.cos(angle) * up,
      longitude: centre.longitude + radius * Math.sin(angle) * across,
    };
  });
}

/** Places for pins, nearest first: one ring for a few, and ring upon ring for many. */
function* placesAround(centre: Point, pinCount: number, zoom: number): Generator<Point, never> {
  let count = pinCount <= MOST_IN_FIRST_RING ? pinCount : 3;
  let radius = PIN_SPACING / 2 / Math.sin(Math.PI / count);

  for (;;) {
    yield* ringAround(centre, radius, count, zoom);
    radius += PIN_SPACING;
    count = Math.floor(Math.PI / Math.asin(PIN_SPACING / 2 / radius));
  }
}

export function pointsApart(a: Point, b: Point, zoom: number): number {
  const { across, up } = scaleAt(a, zoom);
  return Math.hypot((a.longitude - b.longitude) / across, (a.latitude - b.latitude) / up);
}

/** Spreads two or more pins around their spot, clear of each other and of their `neighbours`. */
export function fanOut<Pin extends { point: Point }>(
  pins: Pin[],
  spot: Point,
  zoom: number,
  neighbours: Pin[],
): Pin[] {
  const places = placesAround(spot, pins.length, zoom);
  const isTaken = (place: Point): boolean =>
    neighbours.some(({ point }) => pointsApart(place, point, zoom) < PIN_SPACING);

  return pins.map((pin) => {
    let point = places.next().value;
    while (isTaken(point)) point = places.next().value;
    return { ...pin, point };
  });
}
