import { type api, PAGE_SIZE, type ReplyOf, type RequestDirection } from '@hereabouts/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { readPage } from '../../core/paging';
import { directChatWith, mutualFriendCount } from '../access/friends';
import { canSeeMember, memberJson } from '../access/members';

const SIDES = {
  received: { own: 'addresseeId', other: 'requesterId' },
  sent: { own: 'requesterId', other: 'addresseeId' },
} as const;

export async function listFriends(
  ctx: Context,
  viewerId: string,
  offset: number,
): Promise<ReplyOf<typeof api.getFriends>> {
  const friends = ctx.db
    .selectFrom('friendships')
    .innerJoin('users', 'users.id', 'friendships.friendId')
    .select(memberJson('users').as('member'))
    .select(directChatWith(viewerId, 'users.id').as('conversationId'))
    .where('friendships.userId', '=', viewerId)
    .where(canSeeMember(viewerId, 'users.id'))
    .orderBy(sql`lower(users.display_name)`)
    .orderBy('users.id');
  const { rows, nextOffset } = await readPage(friends, { offset, pageSize: PAGE_SIZE });
  return { friends: rows, nextOffset };
}

export async function listRequests(
  ctx: Context,
  viewerId: string,
  { direction, offset }: { direction: RequestDirection; offset: number },
): Promise<ReplyOf<typeof api.getFriendRequests>> {
  const { own, other } = SIDES[direction];
  const waiting = ctx.db
    .selectFrom('friendLinks')
    .innerJoin('users', 'users.id', other)
    .select(memberJson('users').as('member'))
    .select(mutualFriendCount(viewerId, 'users.id').as('mutualFriendCount'))
    .where(own, '=', viewerId)
    .where('state', '=', 'pending')
    .where(canSeeMember(viewerId, 'users.id'))
    .orderBy('friendLinks.createdAt', 'desc')
    .orderBy('users.id');
  const { rows, nextOffset } = await readPage(waiting, { offset, pageSize: PAGE_SIZE });
  return { requests: rows, nextOffset };
}
