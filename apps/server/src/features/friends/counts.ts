import { FRIEND_LIMITS, type FriendCounts } from '@hereabouts/contract';
import { subHours } from 'date-fns';
import type { Context } from '../../core/context';
import type { Viewer } from '../../core/sessions';
import { canSeeMember } from '../access/members';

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

export async function readFriendCounts(ctx: Context, viewer: Viewer): Promise<FriendCounts> {
  const { friendCount } = await ctx.db
    .selectFrom('friendships')
    .select((eb) => eb.fn.countAll<number>().as('friendCount'))
    .where('userId', '=', viewer.id)
    .where(canSeeMember(viewer.id, 'friendships.friendId'))
    .executeTakeFirstOrThrow();
  const { receivedCount } = await ctx.db
    .selectFrom('friendLinks')
    .select((eb) => eb.fn.countAll<number>().as('receivedCount'))
    .where('addresseeId', '=', viewer.id)
    .where('state', '=', 'pending')
    .where(canSeeMember(viewer.id, 'friendLinks.requesterId'))
    .executeTakeFirstOrThrow();
  return { friendCount, receivedCount, requestsLeft: await countRequestsLeft(ctx, viewer) };
}
