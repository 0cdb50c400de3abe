import { appPaths } from '@hereabouts/contract';
import type { Context } from '../../core/context';
import { nameOf } from '../notices/name-of';
import { notify } from '../notices/notify';
import type { Link } from './pair';

export async function tellOfRequest(tx: Context, link: Link): Promise<void> {
  const body = `${await nameOf(tx, link.requesterId)} wants to be friends.`;
  await notify(
    tx,
    [link.addresseeId],
    { kind: 'friend_requested', title: 'Friend request', body, path: appPaths.friends },
    { actorId: link.requesterId },
  );
}

export async function tellOfAcceptance(tx: Context, link: Link): Promise<void> {
  const body = `${await nameOf(tx, link.addresseeId)} accepted your friend request.`;
  await notify(
    tx,
    [link.requesterId],
    { kind: 'friend_accepted', title: 'New friend', body, path: appPaths.member(link.addresseeId) },
    { actorId: link.addresseeId },
  );
}
