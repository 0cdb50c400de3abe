import type { Friendship } from '@hereabouts/contract';
import type { Context } from '../../core/context';
import { emitToMembers } from '../../core/live';
import { Refusal } from '../../core/refusal';
import { friendshipWith } from '../access/friends';
import { lockMembers } from '../access/lock-member';
import { canSeeMember } from '../access/members';

export interface Link {
  requesterId: string;
  addresseeId: string;
}

/**
 * Locks the two members, and says how the viewer stands with the other. Crossed requests, a request
 * against a block, and many requests from one member then happen one after another.
 */
export async function lockFriendship(
  tx: Context,
  viewerId: string,
  otherId: string,
): Promise<Friendship> {
  const pair = await lockMembers(tx, [viewerId, otherId]);
  const other = await tx.db
    .selectFrom('users')
    .select(friendshipWith(viewerId, 'users.id').as('friendship'))
    .where('id', '=', otherId)
    .where(canSeeMember(viewerId, 'users.id'))
    .executeTakeFirst();
  if (!other || pair.some(({ deletedAt }) => deletedAt)) throw new Refusal('member_not_available');
  return other.friendship;
}

/** Settles the request, if it is waiting, and has both members' apps look again. */
export async function settleRequest(
  tx: Context,
  { requesterId, addresseeId }: Link,
  state: 'accepted' | 'declined' | 'cancelled',
): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('friendLinks')
    .set({ state, updatedAt: tx.now() })
    .where('requesterId', '=', requesterId)
    .where('addresseeId', '=', addresseeId)
    .where('state', '=', 'pending')
    .executeTakeFirst();
  if (numUpdatedRows > 0) emitToMembers(tx, [requesterId, addresseeId], 'friends:update', {});
}
