import { FRIEND_LIMITS, type Friendship } from '@hereabouts/contract';
import { differenceInHours } from 'date-fns';
import type { Context } from '../../core/context';
import { emitToMembers } from '../../core/live';
import { invalidField, Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { makeFriends } from './answer-request';
import { countRequestsLeft } from './counts';
import { tellOfRequest } from './friend-notices';
import { lockFriendship } from './pair';

/** Cancelling and asking again within this time does not ring the other's phone again. */
const QUIET_HOURS = 24;

export async function sendRequest(
  tx: Context,
  viewer: Viewer,
  otherId: string,
): Promise<Friendship> {
  if (otherId === viewer.id) throw invalidField('userId', 'You can’t add yourself as a friend');

  const friendship = await lockFriendship(tx, viewer.id, otherId);
  if (friendship === 'received')
    return makeFriends(tx, { requesterId: otherId, addresseeId: viewer.id });
  if (friendship !== 'none') return friendship;

  const link = { requesterId: viewer.id, addresseeId: otherId };
  const now = tx.now();
  const last = await tx.db
    .selectFrom('friendLinks')
    .select(['state', 'updatedAt'])
    .where((eb) => eb.and(link))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const hoursSinceLast = last ? differenceInHours(now, last.updatedAt) : Infinity;

  if (last?.state === 'declined' && hoursSinceLast < FRIEND_LIMITS.daysAfterDecline * 24)
    throw new Refusal('friend_request_too_soon');
  if ((await countRequestsLeft(tx, viewer)) === 0) throw new Refusal('friend_request_limit');

  await tx.db
    .insertInto('friendLinks')
    .values({ ...link, state: 'pending', createdAt: now, updatedAt: now })
    .execute();
  emitToMembers(tx, [viewer.id, otherId], 'friends:update', {});
  if (hoursSinceLast >= QUIET_HOURS) await tellOfRequest(tx, link);
  return 'sent';
}
