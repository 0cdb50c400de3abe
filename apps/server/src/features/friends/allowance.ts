import { FRIEND_LIMITS } from '@hereabouts/contract';
import { subHours } from 'date-fns';
import type { Context } from '../../core/context';
import type { Viewer } from '../../core/sessions';

/** Null means no limit. Cancelled and declined requests count like any other. */
export async function countRequestsLeft(ctx: Context, viewer: Viewer): Promise<number | null> {
  if (viewer.isPremium) return null;
  const { sent } = await ctx.db
    .selectFrom('friendLinks')
    .select((eb) => eb.fn.countAll<number>().as('sent'))
    .where('requesterId', '=', viewer.id)
    .where('createdAt', '>', subHours(ctx.now(), FRIEND_LIMITS.windowDays * 24))
    .executeTakeFirstOrThrow();
  return Math.max(0, FRIEND_LIMITS.freeRequests - sent);
}
