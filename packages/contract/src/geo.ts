import { z } from 'zod';

export const pointSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

/** Whole kilometres, with 0 for "under 1 km". Null when it is unknown or hidden. */
export const distanceKmSchema = z.number().int().nullable();

export const EARTH_RADIUS_KM = 6371;
export const GRID_DEGREES = 0.005;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function haversineKm(from: Point, to: Point): number {
  const northSouth = Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2;
  const eastWest =
    Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2 *
    Math.cos(toRadians(from.latitude)) *
    Math.cos(toRadians(to.latitude));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(northSouth + eastWest)));
}

export function roundedDistanceKm(from: Point | null, to: Point): number | null {
  if (!from) return null;
  const km = haversineKm(from, to);
  return km < 1 ? 0 : Math.round(km);
}

function cellCentre(degrees: number, edge: number): number {
  const cell = Math.floor(Math.min(degrees, edge - GRID_DEGREES / 2) / GRID_DEGREES);
  return Number(((cell + 0.5) * GRID_DEGREES).toFixed(4));
}

/** The centre of the point's grid cell, about 500 m wide: near enough to meet, too coarse to find a door. */
export function snapToGrid({ latitude, longitude }: Point): Point {
  return { latitude: cellCentre(latitude, 90), longitude: cellCentre(longitude, 180) };
}
