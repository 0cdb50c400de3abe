import { z } from 'zod';
import { memberSchema } from './members';
import { nextOffsetSchema, offsetQuerySchema } from './paging';
import { type ErrorKinds, idSchema, type Routes } from './route';
import { paragraphSchema } from './text';

export const REPORT_LIMITS = { note: { max: 500 } } as const;

export const reportTargetSchema = z.object({
  targetType: z.enum(['user', 'event', 'message']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportReasonSchema = z.enum(
  ['spam', 'harassment', 'fake', 'inappropriate', 'unsafe', 'other'],
  'Choose a reason',
);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const newReportSchema = reportTargetSchema.extend({
  reason: reportReasonSchema,
  note: paragraphSchema(REPORT_LIMITS.note).nullish(),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const safetyRoutes = {
  blockMember: {
    method: 'POST',
    path: '/blocks',
    summary: 'Hides two members from each other everywhere',
    access: 'member',
    rate: { count: 100, seconds: 60 * 60 },
    body: z.object({ userId: idSchema }),
  },
  getBlocked: {
    method: 'GET',
    path: '/blocks',
    summary: 'The members whom this member has blocked, newest first',
    access: 'member',
    query: offsetQuerySchema,
    reply: z.object({
      blocked: z.array(z.object({ member: memberSchema, blockedAt: z.iso.datetime() })),
      nextOffset: nextOffsetSchema,
    }),
  },
  unblockMember: {
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Lifts this member’s own block. It restores no friendship or seat',
    access: 'member',
    params: z.object({ userId: idSchema }),
  },
  report: {
    method: 'POST',
    path: '/reports',
    summary: 'Reports a member, event or message, and keeps a copy of it for the moderators',
    access: 'member',
    rate: { count: 20, seconds: 60 * 60 },
    body: newReportSchema,
  },
  getContact: {
    method: 'GET',
    path: '/contact',
    summary: 'The address to which a suspended member can write',
    access: 'session',
    reply: z.object({ email: z.string() }),
  },
} as const satisfies Routes;

export const safetyErrors = {
  not_yourself: { status: 400, message: 'You can’t block or report yourself.' },
} as const satisfies ErrorKinds;
