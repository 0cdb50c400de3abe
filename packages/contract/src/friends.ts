import { z } from 'zod';
import { memberSchema } from './members';
import { nextOffsetSchema, offsetQuerySchema } from './paging';
import { type ErrorKinds, idParamsSchema, idSchema, type Routes } from './route';

export const FRIEND_LIMITS = {
  /** A free member sends this many requests in any run of `windowDays`. */
  freeRequests: 10,
  windowDays: 7,
  daysAfterDecline: 30,
} as const;

/** How the viewer stands with another member. */
export const friendshipSchema = z.enum(['none', 'sent', 'received', 'friends']);
export type Friendship = z.infer<typeof friendshipSchema>;

const friendSchema = z.object({ member: memberSchema, conversationId: idSchema.nullable() });
export type Friend = z.infer<typeof friendSchema>;

const friendRequestSchema = z.object({ member: memberSchema, mutualFriendCount: z.number().int() });
export type FriendRequest = z.infer<typeof friendRequestSchema>;

const requestDirectionSchema = friendshipSchema.extract(['received', 'sent']);
export type RequestDirection = z.infer<typeof requestDirectionSchema>;

const friendCountsSchema = z.object({
  friendCount: z.number().int(),
  /** The requests that wait for this member's answer. */
  receivedCount: z.number().int(),
  /** Null for a premium member, who has no limit. */
  requestsLeft: z.number().int().nullable(),
});
export type FriendCounts = z.infer<typeof friendCountsSchema>;

const outcomeSchema = z.object({ friendship: friendshipSchema });

export const friendRoutes = {
  getFriends: {
    method: 'GET',
    path: '/friends',
    summary: 'The member’s friends, by name',
    access: 'member',
    query: offsetQuerySchema,
    reply: z.object({ friends: z.array(friendSchema), nextOffset: nextOffsetSchema }),
  },
  getFriendRequests: {
    method: 'GET',
    path: '/friends/requests',
    summary: 'The waiting requests that the member has received or sent, newest first',
    access: 'member',
    query: offsetQuerySchema.extend({ direction: requestDirectionSchema.default('received') }),
    reply: z.object({ requests: z.array(friendRequestSchema), nextOffset: nextOffsetSchema }),
  },
  getFriendCounts: {
    method: 'GET',
    path: '/friends/counts',
    summary: 'How many friends and requests the member has, and how many more they may send',
    access: 'member',
    reply: friendCountsSchema,
  },
  requestFriend: {
    method: 'POST',
    path: '/friends',
    summary: 'Sends a friend request. Crossed requests make a friendship',
    access: 'member',
    rate: { count: 60, seconds: 60 },
    body: z.object({ userId: idSchema }),
    reply: outcomeSchema,
  },
  acceptFriend: {
    method: 'POST',
    path: '/friends/:id/accept',
    summary: 'Accepts that member’s request',
    access: 'member',
    params: idParamsSchema,
    reply: outcomeSchema,
  },
  declineFriend: {
    method: 'POST',
    path: '/friends/:id/decline',
    summary: 'Declines that member’s request, without telling them',
    access: 'member',
    params: idParamsSchema,
    reply: outcomeSchema,
  },
  cancelFriendRequest: {
    method: 'POST',
    path: '/friends/:id/cancel',
    summary: 'Takes back the request to that member',
    access: 'member',
    params: idParamsSchema,
    reply: outcomeSchema,
  },
  unfriend: {
    method: 'DELETE',
    path: '/friends/:id',
    summary: 'Ends a friendship, which makes the direct chat read-only',
    access: 'member',
    params: idParamsSchema,
    reply: outcomeSchema,
  },
} as const satisfies Routes;

export const friendErrors = {
  friend_request_limit: {
    status: 402,
    message: `You’ve sent your ${FRIEND_LIMITS.freeRequests} free friend requests for this week.`,
  },
  friend_request_too_soon: {
    status: 403,
    message: 'You can’t send this person another request yet.',
  },
  friend_request_gone: { status: 410, message: 'That request is no longer waiting.' },
} as const satisfies ErrorKinds;
