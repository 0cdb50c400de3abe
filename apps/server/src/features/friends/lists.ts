import type { Friend, FriendRequest, FriendRequests } from '@hereabouts/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import type { Viewer } from '../../core/sessions';
import { directChatWith, mutualFriendCount } from '../access/friends';
import { canSeeMember, memberJson } from '../access/members';
import { countRequestsLeft } from './allowance';
import type { Link } from './pair';

export function listFriends(ctx: Context, viewerId: string): Promise<Friend[]> {
  return ctx.db
    .selectFrom('friendships')
    .innerJoin('users', 'users.id', 'friendships.friendId')
    .select(memberJson('users').as('member'))
    .select(directChatWith(viewerId, 'users.id').as('conversationId'))
    .where('friendships.userId', '=', viewerId)
    .where(canSeeMember(viewerId, 'users.id'))
    .orderBy(sql`lower(users.display_name)`)
    .orderBy('users.id')
    .execute();
}

async function countFriends(ctx: Context, viewerId: string): Promise<number> {
  const { count } = await ctx.db
    .selectFrom('friendships')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', viewerId)
    .where(canSeeMember(viewerId, 'friendships.friendId'))
    .executeTakeFirstOrThrow();
  return count;
}

function listWaiting(
  ctx: Context,
  viewerId: string,
  sides: { own: keyof Link; other: keyof Link },
): Promise<FriendRequest[]> {
  return ctx.db
    .selectFrom('friendLinks')
    .innerJoin('users', 'users.id', sides.other)
    .select(memberJson('users').as('member'))
    .select(mutualFriendCount(viewerId, 'users.id').as('mutualFriendCount'))
    .where(sides.own, '=', viewerId)
    .where('state', '=', 'pending')
    .where(canSeeMember(viewerId, 'users.id'))
    .orderBy('friendLinks.createdAt', 'desc')
    .execute();
}

export async function listRequests(ctx: Context, viewer: Viewer): Promise<FriendRequests> {
  const [received, sent, friendCount, requestsLeft] = await Promise.all([
    listWaiting(ctx, viewer.id, { own: 'addresseeId', other: 'requesterId' }),
    listWaiting(ctx, viewer.id, { own: 'requesterId', other: 'addresseeId' }),
    countFriends(ctx, viewer.id),
    countRequestsLeft(ctx, viewer),
  ]);
  return { received, sent, friendCount, requestsLeft };
}
