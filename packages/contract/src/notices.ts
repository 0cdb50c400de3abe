import { z } from 'zod';
import type { Routes } from './route';

/** Something that a member is told: as a toast in the open app, by push and perhaps by email. */
export const noticeSchema = z.object({
  kind: z.enum([
    'join_requested',
    'request_approved',
    'request_declined',
    'removed_from_event',
    'event_changed',
    'event_cancelled',
    'event_hidden',
    'message',
    'friend_requested',
    'friend_accepted',
    'verification_approved',
    'verification_rejected',
  ]),
  title: z.string(),
  body: z.string(),
  /** The screen that a tap opens, one of `appPaths`. */
  path: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;

const pushTargetSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/, 'That push token is not valid'),
  platform: z.enum(['ios', 'android']),
});
/** One install of the app, as a push service addresses it. */
export type PushTarget = z.infer<typeof pushTargetSchema>;

export const noticeRoutes = {
  registerPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: 'Sends the member’s pushes to this phone until its session ends',
    access: 'member',
    rate: { count: 30, seconds: 60 },
    body: pushTargetSchema,
  },
} as const satisfies Routes;
