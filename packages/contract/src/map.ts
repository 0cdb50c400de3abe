import { addDays, startOfDay } from 'date-fns';
import { z } from 'zod';
import { categoryListSchema } from './categories';
import { eventSchema } from './events';
import { pointSchema } from './geo';
import type { ClientEvents, Routes } from './route';

/** A viewport with more events than this is answered with counted cells. */
export const MAX_PINS = 500;

const boundsSchema = z.object({
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
});
/** `east` is never less than `west`, so across longitude 180 one of them lies beyond ±180. */
export type Bounds = z.infer<typeof boundsSchema>;

const BBOX_FORM = 'Give west,south,east,north in degrees';
const { latitude, longitude } = pointSchema.shape;

/** `west,south,east,north`. A west greater than its east crosses longitude 180, as in GeoJSON. */
const bboxSchema = z
  .string(BBOX_FORM)
  .transform((text) => text.split(',').map((part) => (part.trim() ? Number(part) : NaN)))
  .refine((edges) => edges.length === 4 && edges.every(Number.isFinite), BBOX_FORM)
  .pipe(z.tuple([longitude, latitude, longitude, latitude]))
  .transform(([west, south, east, north]): Bounds => {
    return { west, south, east: east < west ? east + 360 : east, north };
  })
  .refine(({ south, north }) => south <= north, BBOX_FORM);

/** Only real zones get in, a few hundred at most. Asking Intl each time would slow every viewport. */
const zoneNames = new Map<string, string>();

function standardNameOf(timeZone: string): string {
  const key = timeZone.toLowerCase();
  const name =
    zoneNames.get(key) ?? new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  zoneNames.set(key, name);
  return name;
}

const timeZoneSchema = z.string().transform((timeZone, ctx) => {
  try {
    return standardNameOf(timeZone);
  } catch {
    ctx.addIssue('That time zone is not known');
    return z.NEVER;
  }
});

const whenSchema = z.enum(['today', 'week', 'any']);
export type When = z.infer<typeof whenSchema>;

/** An event passes the time filter if it starts before this. Days are those of `now`'s own zone. */
export function horizonOf(when: When, now: Date): Date | null {
  if (when === 'any') return null;
  return new Date(when === 'today' ? +startOfDay(addDays(now, 1)) : +addDays(now, 7));
}

const mapQuerySchema = z.object({
  bbox: bboxSchema,
  categories: categoryListSchema,
  when: whenSchema.default('any'),
  /** The viewer's zone, which says when their day ends. */
  timeZone: timeZoneSchema.default('UTC'),
});
export type MapQuery = z.infer<typeof mapQuerySchema>;

/** As much of an event as its pin and its row in the map's list show. */
const mapEventSchema = eventSchema
  .pick({
    id: true,
    title: true,
    category: true,
    startAt: true,
    endAt: true,
    timeZone: true,
    location: true,
    distanceKm: true,
    visibility: true,
  })
  .extend({ isGoing: z.boolean() });
export type MapEvent = z.infer<typeof mapEventSchema>;

/** The events in one square of a grid: how many, their middle, and the box that holds them. */
const mapCellSchema = z.object({
  count: z.number().int(),
  location: pointSchema,
  bounds: boundsSchema,
});
export type MapCell = z.infer<typeof mapCellSchema>;

const mapContentSchema = z.object({
  events: z.array(mapEventSchema),
  cells: z.array(mapCellSchema),
});
export type MapContent = z.infer<typeof mapContentSchema>;

export const mapRoutes = {
  getMapEvents: {
    method: 'GET',
    path: '/events',
    summary: 'Every upcoming and running event in a viewport, each as a pin or in a counted cell',
    access: 'member',
    query: mapQuerySchema,
    reply: mapContentSchema,
  },
} as const satisfies Routes;

export const mapClientEvents = {
  'map:watch': {
    summary: 'Names the area that the map shows, replacing the last one. Null stops watching',
    payload: z.object({ bbox: bboxSchema.nullable() }),
    reply: z.object({}),
  },
} as const satisfies ClientEvents;
