import { z } from 'zod';
import { pointSchema } from './geo';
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

/** A point in a query string: `latitude,longitude`. */
export const nearSchema = z
  .string()
  .transform((text) => {
    const [latitude, longitude] = text.split(',').map(Number.parseFloat);
    return { latitude, longitude };
  })
  .pipe(pointSchema);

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
} as const satisfies Routes;
