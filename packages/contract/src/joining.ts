import { z } from 'zod';
import { eventSchema } from './events';
import { type ErrorKinds, idParamsSchema, idSchema, type Routes } from './route';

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
  removeParticipant: {
    method: 'DELETE',
    path: '/events/:id/participants/:userId',
    summary: 'The host removes a guest, for good',
    access: 'member',
    params: guestParamsSchema,
    reply: eventSchema,
  },
} as const satisfies Routes;

export const joiningErrors = {
  event_full: { status: 409, message: 'This event is full.' },
} as const satisfies ErrorKinds;
