import type { Context } from '../../core/context';
import { deletePhotos } from '../media/photos';

/** Takes the badge away, and withdraws a selfie that is waiting for review. */
export async function resetVerification(tx: Context, userId: string): Promise<void> {
  await tx.db.updateTable('users').set({ verification: 'none' }).where('id', '=', userId).execute();

  const withdrawn = await tx.db
    .deleteFrom('verificationRequests')
    .where('userId', '=', userId)
    .where('state', '=', 'pending')
    .returning('selfieUrl')
    .executeTakeFirst();
  if (withdrawn?.selfieUrl) await deletePhotos(tx, [withdrawn.selfieUrl]);
}
