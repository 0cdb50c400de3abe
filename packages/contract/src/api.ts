import { z } from 'zod';
import { authRoutes } from './auth';
import { chatRoutes } from './chat';
import { eventRoutes } from './events';
import { friendRoutes } from './friends';
import { identityRoutes } from './identities';
import { joiningRoutes } from './joining';
import { mapRoutes } from './map';
import { meRoutes } from './me';
import { mediaRoutes } from './media';
import { moderationRoutes } from './moderation';
import { noticeRoutes } from './notices';
import { pageRoutes } from './pages';
import { peopleRoutes } from './people';
import { placeRoutes } from './places';
import { premiumRoutes } from './premium';
import type { Routes } from './route';
import { safetyRoutes } from './safety';
import { verificationRoutes } from './verification';

/** Every HTTP route of the server. */
export const api = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the database answers',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  ...authRoutes,
  ...identityRoutes,
  ...meRoutes,
  ...mediaRoutes,
  ...placeRoutes,
  ...mapRoutes,
  ...eventRoutes,
  ...joiningRoutes,
  ...chatRoutes,
  ...peopleRoutes,
  ...friendRoutes,
  ...premiumRoutes,
  ...safetyRoutes,
  ...verificationRoutes,
  ...moderationRoutes,
  ...noticeRoutes,
  ...pageRoutes,
} as const satisfies Routes;
