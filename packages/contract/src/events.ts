import { z } from 'zod';
import { categorySchema } from './categories';
import { distanceKmSchema, pointSchema } from './geo';
import { photoUrlSchema } from './media';
import { memberSchema } from './members';
import {
  type ClientEvents,
  clientIdSchema,
  type ErrorKinds,
  idParamsSchema,
  idSchema,
  type Routes,
} from './route';
import { lineSchema, paragraphSchema } from './text';

export const EVENT_LIMITS = {
  title: { min: 3, max: 60 },
  description: { max: 1000 },
  placeName: { min: 1, max: 120 },
  participants: { min: 2, max: 100 },
  minLeadMinutes: 15,
  maxLeadDays: 90,
  maxDurationHours: 24,
  /** How long an event without an end time runs. */
  defaultDurationHours: 3,
} as const;

export const PRIVATE_EVENT_TITLE = 'Private event';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export function startProblem(start: Date, now: Date): string | null {
  const { minLeadMinutes, maxLeadDays } = EVENT_LIMITS;
  const leadMs = start.getTime() - now.getTime();
  if (leadMs < minLeadMinutes * MINUTE_MS)
    return `Start at least ${minLeadMinutes} minutes from now`;
  if (leadMs > maxLeadDays * 24 * HOUR_MS) return `Start within the next ${maxLeadDays} days`;
  return null;
}

export function endProblem(start: Date, end: Date): string | null {
  const { maxDurationHours } = EVENT_LIMITS;
  const durationMs = end.getTime() - start.getTime();
  if (durationMs <= 0) return 'End after the start';
  if (durationMs > maxDurationHours * HOUR_MS)
    return `End within ${maxDurationHours} hours of the start`;
  return null;
}

/** When an event is over, whether or not its host gave an end time. */
export function finishOf(start: Date, end: Date | null): Date {
  return end ?? new Date(start.getTime() + EVENT_LIMITS.defaultDurationHours * HOUR_MS);
}

export const visibilitySchema = z.enum(['public', 'private']);
export type Visibility = z.infer<typeof visibilitySchema>;

const participationSchema = z.enum(['requested', 'joined', 'left', 'removed', 'declined']);
export type Participation = z.infer<typeof participationSchema>;

/** An event as one viewer sees it. */
export const eventSchema = z.object({
  id: idSchema,
  /** True for an outsider to a private event, who gets no title, text, cover, address or guests. */
  detailsHidden: z.boolean(),
  title: z.string(),
  category: categorySchema,
  description: z.string().nullable(),
  coverUrl: z.string().nullable(),
  /** Both times carry the offset of the event's place. */
  startAt: z.iso.datetime({ offset: true }),
  endAt: z.iso.datetime({ offset: true }).nullable(),
  timeZone: z.string(),
  /** The centre of a 500 m cell while the details are hidden. */
  location: pointSchema,
  placeName: z.string().nullable(),
  distanceKm: distanceKmSchema,
  visibility: visibilitySchema,
  status: z.enum(['scheduled', 'cancelled', 'ended', 'hidden']),
  maxParticipants: z.number().int().nullable(),
  /** The host takes a seat. */
  participantCount: z.number().int(),
  host: memberSchema,
  isHost: z.boolean(),
  /** The first few faces: the viewer, their friends, then the rest. */
  participants: z.array(memberSchema),
  friendsGoing: z.array(memberSchema),
  participation: participationSchema.nullable(),
  /** What the viewer wrote to the host with their request. */
  requestNote: z.string().nullable(),
  /** 0 for everyone but the host. */
  pendingRequestCount: z.number().int(),
  conversationId: idSchema.nullable(),
});
export type EventView = z.infer<typeof eventSchema>;
export type EventStatus = EventView['status'];

const seatRange = `Choose ${EVENT_LIMITS.participants.min} to ${EVENT_LIMITS.participants.max} people`;

/** Without an offset, a time is the wall-clock time at the event's place. */
const eventTimeSchema = z.iso.datetime({
  local: true,
  offset: true,
  error: 'Choose a date and time',
});

export const eventFieldsSchema = z.object({
  title: lineSchema(EVENT_LIMITS.title),
  category: categorySchema,
  description: paragraphSchema(EVENT_LIMITS.description).optional(),
  coverUrl: photoUrlSchema.nullish(),
  startAt: eventTimeSchema,
  endAt: eventTimeSchema.nullish(),
  location: pointSchema,
  placeName: lineSchema(EVENT_LIMITS.placeName),
  visibility: visibilitySchema,
  maxParticipants: z
    .int(seatRange)
    .min(EVENT_LIMITS.participants.min, seatRange)
    .max(EVENT_LIMITS.participants.max, seatRange)
    .nullish(),
});

const newEventSchema = eventFieldsSchema.extend({ clientId: clientIdSchema.optional() });
export type NewEvent = z.infer<typeof newEventSchema>;

const eventChangesSchema = eventFieldsSchema.partial();
export type EventChanges = z.infer<typeof eventChangesSchema>;

export const eventRoutes = {
  createEvent: {
    method: 'POST',
    path: '/events',
    summary: 'Creates an event. Repeating a `clientId` returns the event that it made',
    access: 'member',
    rate: { count: 30, seconds: 60 * 60 },
    body: newEventSchema,
    reply: eventSchema,
  },
  getEvent: {
    method: 'GET',
    path: '/events/:id',
    summary: 'An event as this member may see it',
    access: 'member',
    params: idParamsSchema,
    reply: eventSchema,
  },
  updateEvent: {
    method: 'PATCH',
    path: '/events/:id',
    summary: 'The host changes an event',
    access: 'member',
    rate: { count: 60, seconds: 60 * 60 },
    params: idParamsSchema,
    body: eventChangesSchema,
    reply: eventSchema,
  },
  cancelEvent: {
    method: 'POST',
    path: '/events/:id/cancel',
    summary: 'The host cancels an event, which tells its guests and locks its chat',
    access: 'member',
    params: idParamsSchema,
    reply: eventSchema,
  },
} as const satisfies Routes;

export const eventClientEvents = {
  'event:watch': {
    summary: 'Names the events that the app has on screen, replacing the last list',
    payload: z.object({ eventIds: z.array(idSchema).max(50) }),
    reply: z.object({}),
  },
} as const satisfies ClientEvents;

export const eventErrors = {
  event_not_available: { status: 404, message: 'This event isn’t available.' },
  event_cancelled: { status: 410, message: 'This event was cancelled.' },
  event_ended: { status: 410, message: 'This event has ended.' },
  host_only: { status: 403, message: 'Only the host can do that.' },
} as const satisfies ErrorKinds;
