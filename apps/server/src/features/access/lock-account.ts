import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';

/** Keeps a new photo or profile and the account's deletion from crossing. Take it before a member's. */
export async function lockAccount(tx: Context, accountId: string): Promise<void> {
  const account = await tx.db
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forUpdate()
    .executeTakeFirst();
  if (!account) throw new Refusal('signed_out');
}
