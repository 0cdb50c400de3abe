import { z } from 'zod';
import { type ErrorKinds, idSchema, type Routes } from './route';

export const friendshipSchema = z.enum(['none', 'sent', 'received', 'friends']);

export const friendRoutes = {
  requestFriend: {
    method: 'POST',
    path: '/friends',
    summary: 'Sends a friend request. Crossed requests make a friendship',
    access: 'member',
    body: z.object({ userId: idSchema }),
    reply: z.object({ friendship: friendshipSchema }),
  },
} as const satisfies Routes;

export const friendErrors = {} as const satisfies ErrorKinds;
