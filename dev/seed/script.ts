// Who lives in the demo city and what they do. All of them are invented.
import { readFileSync } from 'node:fs';
import { categorySchema, genderSchema, type Point, visibilitySchema } from '@hereabouts/contract';
import { findByName } from '@hereabouts/server/src/features/places/search';
import { z } from 'zod';
import { CHICAGO } from '../protocol';

function locate(name: string): Point {
  const [place] = findByName(name, CHICAGO.centre);
  if (!place) throw new Error(`The place table has no "${name}".`);
  return { latitude: place.latitude, longitude: place.longitude };
}

/** A name from the server's place table. */
const placeSchema = z.string().transform(locate);
const namesSchema = z.array(z.string()).default([]);

/** A picture of the skyline in this light. */
const lightSchema = z.enum(['sunrise', 'dusk', 'night']);
export type Light = z.infer<typeof lightSchema>;

const personSchema = z.strictObject({
  name: z.string(),
  gender: genderSchema,
  age: z.number(),
  bio: z.string(),
  interests: z.array(categorySchema),
  position: placeSchema,
  friends: namesSchema,
  verified: z.boolean().default(false),
  hideDistance: z.boolean().default(false),
});
export type Person = z.infer<typeof personSchema>;

const lineSchema = z.strictObject({
  from: z.string(),
  text: z.string(),
  photo: lightSchema.optional(),
  /** The index of the line that this one quotes. */
  replyTo: z.number().optional(),
});
export type Line = z.infer<typeof lineSchema>;

const planSchema = z.strictObject({
  title: z.string(),
  category: categorySchema,
  description: z.string(),
  cover: lightSchema.optional(),
  host: z.string(),
  /** Minutes from now, or days from today and a time. Either may be negative. */
  start: z.union([z.number(), z.tuple([z.number(), z.iso.time()])]),
  hours: z.number().optional(),
  location: placeSchema,
  placeName: z.string(),
  visibility: visibilitySchema.default('public'),
  maxParticipants: z.number().optional(),
  guests: namesSchema,
  /** How many more guests come, whoever they are. */
  crowd: z.number().default(0),
  /** The note of each member who is waiting for a seat. */
  requests: z.record(z.string(), z.string().nullable()).default({}),
  chat: z.array(lineSchema).default([]),
  cancelled: z.boolean().default(false),
});
export type Plan = z.infer<typeof planSchema>;

function read<Item>(file: string, itemSchema: z.ZodType<Item>): Item[] {
  const text = readFileSync(new URL(`data/${file}`, import.meta.url), 'utf8');
  return z.array(itemSchema).parse(JSON.parse(text));
}

export const PEOPLE = read('people.json', personSchema);
export const PLANS = read('plans.json', planSchema);
export const PAST_PLANS = read('past-plans.json', planSchema);
export const DIRECT_CHATS = read(
  'direct-chats.json',
  z.strictObject({ between: z.tuple([z.string(), z.string()]), chat: z.array(lineSchema) }),
);
