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

export const noticeRoutes = {} as const satisfies Routes;
