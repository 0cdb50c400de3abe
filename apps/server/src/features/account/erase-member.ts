import type { Updateable } from 'kysely';
import type { Context } from '../../core/context';
import { closeSockets, memberRoom } from '../../core/live';
import type { Tables } from '../../core/tables';
import { lockMember } from '../access/lock-member';
import { erasePhotosSentBy } from '../chat/erase-message';
import { cancelHostedEvents } from '../events/close-events';
import { endAllFriendships } from '../friends/end-friendships';
import { releaseSeats } from '../joining/release-seats';
import { forgetPosition } from '../profile/position';
import { resetVerification } from '../profile/reset-verification';
import { announceMember } from '../safety/announce-member';

const EMPTY_PROFILE: Updateable<Tables['users']> = {
  displayName: 'Deleted user',
  birthDate: null,
  gender: null,
  bio: '',
  photoUrls: [],
  interests: [],
  city: null,
  role: 'member',
  premiumUntil: null,
  boostedUntil: null,
};

async function eraseTraces({ db }: Context, userId: string): Promise<void> {
  await db.deleteFrom('subscriptions').where('userId', '=', userId).execute();
  await db.deleteFrom('verificationRequests').where('userId', '=', userId).execute();
  await db
    .deleteFrom('profileVisits')
    .where((eb) => eb.or({ visitorId: userId, visitedId: userId }))
    .execute();
  await db.updateTable('participations').set({ note: null }).where('userId', '=', userId).execute();
  await db.updateTable('events').set({ coverUrl: null }).where('hostId', '=', userId).execute();
}

/** Leaves only an empty row, so that the member's messages can read "Deleted user". */
export async function eraseMember(tx: Context, userId: string): Promise<void> {
  await lockMember(tx, userId);
  await resetVerification(tx, userId);
  await announceMember(tx, userId);
  await releaseSeats(tx, userId);
  await cancelHostedEvents(tx, userId);
  await endAllFriendships(tx, userId);
  await erasePhotosSentBy(tx, userId);
  await forgetPosition(tx, userId);
  await eraseTraces(tx, userId);
  await tx.db
    .updateTable('users')
    .set({ ...EMPTY_PROFILE, deletedAt: tx.now() })
    .where('id', '=', userId)
    .execute();
  closeSockets(tx, memberRoom(userId));
}
