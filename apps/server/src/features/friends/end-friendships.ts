import type { Context } from '../../core/context';
import { emitToMembers } from '../../core/live';
import { isAnyOf } from '../../core/sql';
import { lockMembers } from '../access/lock-member';
import { settleRequest } from './pair';

/** Also cancels a waiting request, whoever sent it. */
export async function endFriendship(tx: Context, userId: string, otherId: string): Promise<void> {
  const pair = [userId, otherId];
  await lockMembers(tx, pair);
  await settleRequest(tx, { requesterId: userId, addresseeId: otherId }, 'cancelled');
  await settleRequest(tx, { requesterId: otherId, addresseeId: userId }, 'cancelled');

  const { numDeletedRows } = await tx.db
    .deleteFrom('friendships')
    .where(isAnyOf('userId', pair))
    .where(isAnyOf('friendId', pair))
    .executeTakeFirst();
  if (numDeletedRows > 0) emitToMembers(tx, pair, 'friends:update', {});
}

/** Erases a member's friendships and every request from or to them. */
export async function endAllFriendships(tx: Context, userId: string): Promise<void> {
  const links = await tx.db
    .deleteFrom('friendLinks')
    .where((eb) => eb('requesterId', '=', userId).or('addresseeId', '=', userId))
    .returning(['requesterId', 'addresseeId'])
    .execute();
  const friends = await tx.db
    .deleteFrom('friendships')
    .where('userId', '=', userId)
    .returning('friendId')
    .execute();
  const friendIds = friends.map(({ friendId }) => friendId);
  await tx.db
    .deleteFrom('friendships')
    .where(isAnyOf('userId', friendIds))
    .where('friendId', '=', userId)
    .execute();

  const linkedIds = links.flatMap(({ requesterId, addresseeId }) => [requesterId, addresseeId]);
  emitToMembers(tx, [...friendIds, ...linkedIds], 'friends:update', {});
}
