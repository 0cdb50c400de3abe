import type { Friendship } from '@hereabouts/contract';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { openDirectChat } from '../chat/direct-chat';
import { tellOfAcceptance } from './friend-notices';
import { type Link, lockFriendship, settleRequest } from './pair';

export async function makeFriends(tx: Context, link: Link): Promise<Friendship> {
  const { requesterId, addresseeId } = link;
  await settleRequest(tx, link, 'accepted');
  await tx.db
    .insertInto('friendships')
    .values([
      { userId: requesterId, friendId: addresseeId, createdAt: tx.now() },
      { userId: addresseeId, friendId: requesterId, createdAt: tx.now() },
    ])
    .execute();
  await openDirectChat(tx, requesterId, addresseeId);
  await tellOfAcceptance(tx, link);
  return 'friends';
}

export async function acceptRequest(
  tx: Context,
  viewer: Viewer,
  requesterId: string,
): Promise<Friendship> {
  const friendship = await lockFriendship(tx, viewer.id, requesterId);
  if (friendship === 'friends') return friendship;
  if (friendship !== 'received') throw new Refusal('friend_request_gone');
  return makeFriends(tx, { requesterId, addresseeId: viewer.id });
}

export async function declineRequest(
  tx: Context,
  viewer: Viewer,
  requesterId: string,
): Promise<Friendship> {
  const friendship = await lockFriendship(tx, viewer.id, requesterId);
  if (friendship !== 'received') return friendship;
  await settleRequest(tx, { requesterId, addresseeId: viewer.id }, 'declined');
  return 'none';
}

export async function cancelRequest(
  tx: Context,
  viewer: Viewer,
  addresseeId: string,
): Promise<Friendship> {
  const friendship = await lockFriendship(tx, viewer.id, addresseeId);
  if (friendship !== 'sent') return friendship;
  await settleRequest(tx, { requesterId: viewer.id, addresseeId }, 'cancelled');
  return 'none';
}
