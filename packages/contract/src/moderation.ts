import { z } from 'zod';
import { PROFILE_LIMITS } from './me';
import { memberSchema } from './members';
import { type ErrorKinds, idParamsSchema, idSchema, type Routes } from './route';
import { reportReasonSchema, type ReportTarget, reportTargetSchema } from './safety';
import { lineSchema } from './text';
import { poseCodeSchema } from './verification';

/** What was reported, as it was at that moment. */
const evidenceSchema = z.object({
  /** A member's name or an event's title. */
  title: z.string().nullable(),
  /** An event's address, or the chat that a message is in. */
  place: z.string().nullable(),
  text: z.string().nullable(),
  photoUrls: z.array(z.string()),
});
export type Evidence = z.infer<typeof evidenceSchema>;

/** The open reports on one thing. If it is edited and reported again, that is a new case. */
const caseSchema = reportTargetSchema.extend({
  id: idSchema,
  /** The reported member, the event's host or the message's sender. */
  author: memberSchema,
  hiddenFromPeople: z.boolean(),
  evidence: evidenceSchema,
  reportCount: z.number().int(),
  /** Up to twenty, newest first. Those with a note are the last to be left out. */
  reports: z.array(
    z.object({
      id: idSchema,
      reporter: memberSchema,
      reason: reportReasonSchema,
      note: z.string().nullable(),
      createdAt: z.iso.datetime({ offset: true }),
    }),
  ),
});
export type ReportCase = z.infer<typeof caseSchema>;

const resolutionSchema = z.object({
  action: z.enum(['dismiss', 'remove_message', 'hide_event', 'suspend']),
  /** As the moderator saw it, so that no report is dismissed unread. */
  reportCount: z.number().int(),
});
export type Resolution = z.infer<typeof resolutionSchema>;
export type CaseAction = Resolution['action'];

export function caseActions(
  targetType: ReportTarget['targetType'],
  author: { deleted: boolean },
): CaseAction[] {
  const actions: CaseAction[] = ['dismiss'];
  if (targetType === 'message') actions.push('remove_message');
  if (targetType === 'event') actions.push('hide_event');
  if (!author.deleted) actions.push('suspend');
  return actions;
}

const verificationRequestSchema = z.object({
  id: idSchema,
  member: memberSchema,
  photoUrls: z.array(z.string()),
  selfieUrl: z.string(),
  poseCode: poseCodeSchema,
  createdAt: z.iso.datetime(),
});
export type VerificationRequest = z.infer<typeof verificationRequestSchema>;

const verdictSchema = z.enum(['approved', 'rejected']);
export type Verdict = z.infer<typeof verdictSchema>;

const suspensionSchema = z.object({
  member: memberSchema,
  moderator: memberSchema,
  suspendedAt: z.iso.datetime(),
});
export type Suspension = z.infer<typeof suspensionSchema>;

export const moderationRoutes = {
  getCases: {
    method: 'GET',
    path: '/moderation/reports',
    summary: 'The head of the report queue: members hidden from People, then the oldest cases',
    access: 'moderator',
    reply: z.object({ cases: z.array(caseSchema), total: z.number().int() }),
  },
  resolveCase: {
    method: 'POST',
    path: '/moderation/reports/:id/resolve',
    summary: 'Dismisses a case or acts on it, and deletes its evidence',
    access: 'moderator',
    params: idParamsSchema,
    body: resolutionSchema,
  },
  getVerifications: {
    method: 'GET',
    path: '/moderation/verifications',
    summary: 'The head of the selfie queue, oldest first',
    access: 'moderator',
    reply: z.object({ requests: z.array(verificationRequestSchema), total: z.number().int() }),
  },
  reviewVerification: {
    method: 'POST',
    path: '/moderation/verifications/:id/review',
    summary: 'Approves or rejects a selfie, and deletes it',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ verdict: verdictSchema }),
  },
  getSuspensions: {
    method: 'GET',
    path: '/moderation/suspensions',
    summary: 'The latest suspensions, or those of members whose name holds `q`',
    access: 'moderator',
    query: z.object({ q: lineSchema({ max: PROFILE_LIMITS.displayName.max }).default('') }),
    reply: z.object({ suspensions: z.array(suspensionSchema), total: z.number().int() }),
  },
  liftSuspension: {
    method: 'DELETE',
    path: '/moderation/suspensions/:userId',
    summary: 'Lets a suspended member back in. It restores no seat or event',
    access: 'moderator',
    params: z.object({ userId: idSchema }),
  },
} as const satisfies Routes;

export const moderationErrors = {
  own_case: { status: 403, message: 'Another moderator has to review this one.' },
  case_closed: { status: 404, message: 'This is no longer waiting for review.' },
  case_changed: { status: 409, message: 'Another report has come in. Read it first.' },
} as const satisfies ErrorKinds;
