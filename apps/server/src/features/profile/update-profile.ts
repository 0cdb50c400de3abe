import type { Me, ProfileChanges } from '@hereabouts/contract';
import { type Context, inTransaction } from '../../core/context';
import { emitToMembers } from '../../core/live';
import type { Viewer } from '../../core/sessions';
import { lockViewer } from '../access/lock-member';
import { attachPhotos, deletePhotos } from '../media/photos';
import { requireCity } from '../places/cities';
import { readMe } from './me';
import { copyProfileToPresence } from './position';
import { resetVerification } from './reset-verification';

export function updateProfile(ctx: Context, viewer: Viewer, changes: ProfileChanges): Promise<Me> {
  const { id, accountId } = viewer;

  return inTransaction(ctx, async (tx) => {
    const before = await lockViewer(tx, viewer);
    const { cityId, photoUrls = before.photoUrls, ...fields } = changes;
    const city = cityId ? requireCity(cityId) : before.city;

    await attachPhotos(tx, photoUrls, { accountId, purpose: 'profile', to: id });
    await deletePhotos(
      tx,
      before.photoUrls.filter((url) => !photoUrls.includes(url)),
    );
    await tx.db
      .updateTable('users')
      .set({ ...fields, photoUrls, city })
      .where('id', '=', id)
      .execute();
    await copyProfileToPresence(tx, id);
    if (photoUrls[0] !== before.photoUrls[0]) await resetVerification(tx, id);

    emitToMembers(tx, [id], 'me:update', {});
    return readMe(tx, accountId);
  });
}
