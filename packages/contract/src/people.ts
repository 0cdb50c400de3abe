import { z } from 'zod';
import { categoryListSchema, categorySchema } from './categories';
import { eventSchema } from './events';
import { friendshipSchema } from './friends';
import { distanceKmSchema } from './geo';
import { memberSchema, MIN_AGE } from './members';
import { nextOffsetSchema, offsetQuerySchema, wholeNumberSchema } from './paging';
import { type ErrorKinds, idParamsSchema, idSchema, type Routes } from './route';

export const PEOPLE_LIMITS = {
  /** The top of the range means that age and over. */
  age: { min: MIN_AGE, max: 80 },
  distanceKm: { min: 1, max: 50 },
  activeHours: 24,
  pageSize: 30,
  freeRows: 10,
  /** Counting stops here, so this many means "at least". */
  lockedCount: 500,
  visitDays: 30,
} as const;

const { age, distanceKm } = PEOPLE_LIMITS;

const peopleQuerySchema = offsetQuerySchema
  .extend({
    distanceKm: wholeNumberSchema(distanceKm.min, distanceKm.max).default(distanceKm.max),
    minAge: wholeNumberSchema(age.min, age.max).default(age.min),
    maxAge: wholeNumberSchema(age.min, age.max).default(age.max),
    /** A member matches with any one of these. */
    interests: categoryListSchema,
  })
  .refine(({ minAge, maxAge }) => minAge <= maxAge, {
    path: ['maxAge'],
    error: 'The oldest age can’t be below the youngest',
  });
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;

const personSchema = memberSchema.extend({
  age: z.number().int(),
  distanceKm: distanceKmSchema,
  sharedInterests: z.array(categorySchema),
  mutualFriendCount: z.number().int(),
  boosted: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

const peoplePageSchema = z.object({
  people: z.array(personSchema),
  /** How many more people Premium would show. */
  lockedCount: z.number().int(),
  nextOffset: nextOffsetSchema,
  /** The server has no position for the viewer, so no one is near them. */
  needsLocation: z.boolean(),
});
export type PeoplePage = z.infer<typeof peoplePageSchema>;

const memberProfileSchema = memberSchema.extend({
  age: z.number().int(),
  bio: z.string(),
  photoUrls: z.array(z.string()),
  interests: z.array(categorySchema),
  mutualFriends: z.array(memberSchema),
  friendship: friendshipSchema,
  /** The direct chat, while the two are friends. */
  conversationId: idSchema.nullable(),
  /** The public events that they host, soonest first. */
  events: z.array(eventSchema),
});
export type MemberProfile = z.infer<typeof memberProfileSchema>;

const visitSchema = z.object({ member: memberSchema, visitedAt: z.iso.datetime() });

const visitorsPageSchema = z.object({
  /** Always empty for a free member. */
  visitors: z.array(visitSchema),
  /** Different members in the last seven days. */
  weekCount: z.number().int(),
  nextOffset: nextOffsetSchema,
});
export type VisitorsPage = z.infer<typeof visitorsPageSchema>;

export const peopleRoutes = {
  getPeople: {
    method: 'GET',
    path: '/people',
    summary: 'Active members nearby, boosted first and then nearest. A free member gets ten',
    access: 'member',
    query: peopleQuerySchema,
    reply: peoplePageSchema,
  },
  getMember: {
    method: 'GET',
    path: '/users/:id',
    summary: 'A member’s profile. Reading it counts as a visit',
    access: 'member',
    params: idParamsSchema,
    reply: memberProfileSchema,
  },
  getVisitors: {
    method: 'GET',
    path: '/me/visitors',
    summary: 'Who opened the member’s profile, newest first. A free member gets only the number',
    access: 'member',
    query: offsetQuerySchema,
    reply: visitorsPageSchema,
  },
} as const satisfies Routes;

export const peopleErrors = {
  member_not_available: { status: 404, message: 'This profile isn’t available.' },
} as const satisfies ErrorKinds;
