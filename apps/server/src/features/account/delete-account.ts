import { type Context, inTransaction } from '../../core/context';
import { lockAccount } from '../access/lock-account';
import { barSignIns } from '../auth/barred-sign-ins';
import { revokeIdentities } from '../identities/revoke';
import { deletePhotosOf } from '../media/photos';
import { eraseMember } from './erase-member';

export function deleteAccount(ctx: Context, accountId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await lockAccount(tx, accountId);
    const member = await tx.db
      .selectFrom('users')
      .select(['id', 'suspended'])
      .where('authId', '=', accountId)
      .executeTakeFirst();
    if (member?.suspended) await barSignIns(tx, accountId);
    if (member) await eraseMember(tx, member.id);

    await deletePhotosOf(tx, accountId);
    await revokeIdentities(tx, accountId);
    // Identities, sessions and push tokens go with this row.
    await tx.db.deleteFrom('accounts').where('id', '=', accountId).execute();
  });
}
