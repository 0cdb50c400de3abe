import type { Point } from '@hereabouts/contract';

/** Five decimals are about a metre. More would only make the reply larger. */
export function toMetre(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

export function pointToMetre({ latitude, longitude }: Point): Point {
  return { latitude: toMetre(latitude), longitude: toMetre(longitude) };
}
