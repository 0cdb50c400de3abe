import { z } from 'zod';
import { type Point, pointSchema } from './geo';
import type { Routes } from './route';
import { lineSchema } from './text';

export const citySchema = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  location: pointSchema,
});
export type City = z.infer<typeof citySchema>;

const placeSchema = citySchema.extend({
  kind: z.enum(['city', 'neighbourhood', 'park', 'station', 'venue']),
});
export type Place = z.infer<typeof placeSchema>;

/** What is known of a point on the map. */
const spotSchema = z.object({
  /** The place, neighbourhood or city that it lies in. */
  name: z.string().nullable(),
  timeZone: z.string(),
  /** The present time there, with its offset. */
  localTime: z.iso.datetime({ offset: true }),
});
export type Spot = z.infer<typeof spotSchema>;

/** A point in a query string: `latitude,longitude`. */
const nearSchema = z
  .string()
  .transform((text) => {
    const [latitude, longitude] = text.split(',').map(Number.parseFloat);
    return { latitude, longitude };
  })
  .pipe(pointSchema);

export function toNear({ latitude, longitude }: Point): string {
  return `${latitude},${longitude}`;
}

const searchSchema = z.object({
  q: lineSchema({ max: 100 }).default(''),
  near: nearSchema.optional(),
});

export const placeRoutes = {
  searchCities: {
    method: 'GET',
    path: '/cities',
    summary: 'Cities by name. With `near` and no `q`, the nearest come first',
    access: 'account',
    query: searchSchema,
    reply: z.object({ cities: z.array(citySchema) }),
  },
  searchPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'Cities, neighbourhoods and places by name, ranked by size and nearness to `near`',
    access: 'account',
    query: searchSchema,
    reply: z.object({ places: z.array(placeSchema) }),
  },
  describeSpot: {
    // A POST, since the point may be a private event's door and addresses get logged.
    method: 'POST',
    path: '/places/spot',
    summary: 'The time zone at a point, and a name to suggest for it',
    access: 'account',
    body: pointSchema,
    reply: spotSchema,
  },
} as const satisfies Routes;
