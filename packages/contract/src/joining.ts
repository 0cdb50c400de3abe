import { z } from 'zod';
import { categorySchema } from './categories';
import { eventSchema, type EventView } from './events';
import { memberSchema } from './members';
import { nextOffsetSchema, offsetQuerySchema } from './paging';
import { type ErrorKinds, idParamsSchema, idSchema, type Routes } from './route';
import { paragraphSchema } from './text';

export const JOINING_LIMITS = {
  note: { max: 200 },
  /** Each new request mails a host. */
  newRequests: { count: 60, seconds: 60 * 60 },
} as const;

export type Seats = Pick<EventView, 'participantCount' | 'maxParticipants'>;

/** Infinity for an event without a limit. */
export function seatsLeft({ participantCount, maxParticipants }: Seats): number {
  return (maxParticipants ?? Infinity) - participantCount;
}

export function isFull(event: Seats): boolean {
  return seatsLeft(event) <= 0;
}

const joinRequestSchema = z.object({
  member: memberSchema,
  age: z.number().int(),
  sharedInterests: z.array(categorySchema),
  mutualFriendCount: z.number().int(),
  note: z.string().nullable(),
  requestedAt: z.iso.datetime(),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

const participantSchema = z.object({ member: memberSchema, isFriend: z.boolean() });
export type Participant = z.infer<typeof participantSchema>;

const planPeriodSchema = z.enum(['upcoming', 'past']);
export type PlanPeriod = z.infer<typeof planPeriodSchema>;

const guestParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const joiningRoutes = {
  joinEvent: {
    method: 'POST',
    path: '/events/:id/join',
    summary: 'Takes a seat at a public event, or asks for one at a private event',
    access: 'member',
    params: idParamsSchema,
    reply: eventSchema,
  },
  leaveEvent: {
    method: 'POST',
    path: '/events/:id/leave',
    summary: 'Gives up a seat, or withdraws a request',
    access: 'member',
    params: idParamsSchema,
    reply: eventSchema,
  },
  setRequestNote: {
    method: 'PUT',
    path: '/events/:id/note',
    summary: 'Gives a waiting request its one note for the host. An empty note takes it away',
    access: 'member',
    rate: { count: 30, seconds: 10 * 60 },
    params: idParamsSchema,
    body: z.object({ note: paragraphSchema(JOINING_LIMITS.note) }),
    reply: eventSchema,
  },
  getJoinRequests: {
    method: 'GET',
    path: '/events/:id/requests',
    summary: 'The requests that wait for the host, oldest first',
    access: 'member',
    params: idParamsSchema,
    query: offsetQuerySchema,
    reply: z.object({ requests: z.array(joinRequestSchema), nextOffset: nextOffsetSchema }),
  },
  approveRequest: {
    method: 'POST',
    path: '/events/:id/requests/:userId/approve',
    summary: 'The host gives a seat to a member who asked',
    access: 'member',
    params: guestParamsSchema,
    reply: eventSchema,
  },
  declineRequest: {
    method: 'POST',
    path: '/events/:id/requests/:userId/decline',
    summary: 'The host turns a request down, for good',
    access: 'member',
    params: guestParamsSchema,
    reply: eventSchema,
  },
  getParticipants: {
    method: 'GET',
    path: '/events/:id/participants',
    summary: 'Who is going: the host, this member, their friends, then the rest',
    access: 'member',
    params: idParamsSchema,
    query: offsetQuerySchema,
    reply: z.object({ participants: z.array(participantSchema), nextOffset: nextOffsetSchema }),
  },
  removeParticipant: {
    method: 'DELETE',
    path: '/events/:id/participants/:userId',
    summary: 'The host removes a guest, for good',
    access: 'member',
    params: guestParamsSchema,
    reply: eventSchema,
  },
  getPlans: {
    method: 'GET',
    path: '/plans',
    summary: 'What this member hosts, has joined or asked to join, the nearest in time first',
    access: 'member',
    query: offsetQuerySchema.extend({ period: planPeriodSchema.default('upcoming') }),
    reply: z.object({
      events: z.array(eventSchema),
      nextOffset: nextOffsetSchema,
      /** Over all the events that the member hosts, not only this page. */
      waitingRequestCount: z.number().int(),
    }),
  },
} as const satisfies Routes;

export const joiningErrors = {
  event_full: { status: 409, message: 'This event is full.' },
  request_declined: { status: 403, message: 'The host didn’t accept your request.' },
  removed_from_event: { status: 403, message: 'The host removed you from this event.' },
  host_cannot_leave: { status: 403, message: 'A host can’t leave. Cancel the event instead.' },
  guests_hidden: { status: 403, message: 'Only guests see who’s going to a private event.' },
  join_request_gone: { status: 410, message: 'That request is no longer waiting.' },
  not_a_guest: { status: 404, message: 'That member isn’t a guest of this event.' },
} as const satisfies ErrorKinds;
