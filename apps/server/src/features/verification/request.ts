import { type Context, inTransaction } from '../../core/context';
import { emitToMembers } from '../../core/live';
import { Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { lockMember } from '../access/lock-member';
import { attachPhotos } from '../media/photos';
import { poseFor } from './pose';

/** While a selfie is waiting, sending one again changes nothing, so a retry is harmless. */
export function requestVerification(
  ctx: Context,
  { id: userId, accountId }: Viewer,
  selfieUrl: string,
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { verification, photoUrls } = await lockMember(tx, userId);
    if (verification === 'pending') return;
    if (verification === 'verified') throw new Refusal('already_verified');
    if (photoUrls.length === 0) throw new Refusal('profile_photo_required');

    const request = await tx.db
      .insertInto('verificationRequests')
      .values({ userId, selfieUrl, poseCode: await poseFor(tx, userId), createdAt: tx.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await attachPhotos(tx, [selfieUrl], { accountId, purpose: 'selfie', to: request.id });
    await tx.db
      .updateTable('users')
      .set({ verification: 'pending' })
      .where('id', '=', userId)
      .execute();
    emitToMembers(tx, [userId], 'me:update', {});
  });
}
