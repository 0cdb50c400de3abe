import { z } from 'zod';
import { type ErrorKinds, idSchema, type Routes } from './route';

export const reportTargetSchema = z.object({
  targetType: z.enum(['user', 'event', 'message']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const safetyRoutes = {
  blockMember: {
    method: 'POST',
    path: '/blocks',
    summary: 'Hides two members from each other everywhere',
    access: 'member',
    body: z.object({ userId: idSchema }),
  },
} as const satisfies Routes;

export const safetyErrors = {} as const satisfies ErrorKinds;
