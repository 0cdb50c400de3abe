import { type Context, inTransaction } from '../../core/context';
import { revokeIdentities } from '../identities/revoke';
import { deletePhotosOf } from '../media/photos';
import { eraseMember } from './erase-member';

export function deleteAccount(ctx: Context, accountId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    // The lock keeps a new photo or profile from slipping in behind the lists read below.
    await tx.db
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', accountId)
      .forUpdate()
      .execute();

    const member = await tx.db
      .selectFrom('users')
      .select('id')
      .where('authId', '=', accountId)
      .executeTakeFirst();
    if (member) await eraseMember(tx, member.id);

    await deletePhotosOf(tx, accountId);
    await revokeIdentities(tx, accountId);
    // Identities, sessions and push tokens go with this row.
    await tx.db.deleteFrom('accounts').where('id', '=', accountId).execute();
  });
}
