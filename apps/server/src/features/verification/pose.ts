import { createHmac } from 'node:crypto';
import { type PoseCode, poseCodeSchema } from '@hereabouts/contract';
import type { Context } from '../../core/context';

/**
 * Drawn from the server's secret and the last review, so that no one can foresee their pose, or
 * ask again until it fits a photo that they have found.
 */
export async function poseFor(ctx: Context, userId: string): Promise<PoseCode> {
  const lastReviewed = await ctx.db
    .selectFrom('verificationRequests')
    .select(['id', 'poseCode'])
    .where('userId', '=', userId)
    .where('state', '<>', 'pending')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();

  const poses = poseCodeSchema.options.filter((pose) => pose !== lastReviewed?.poseCode);
  const draw = createHmac('sha256', ctx.settings.SECRET_KEY)
    .update(`pose ${lastReviewed?.id ?? userId}`)
    .digest()
    .readUInt32BE();
  return poseCodeSchema.parse(poses[draw % poses.length]);
}
