import { birthDateProblem, type Me, type NewProfile } from '@hereabouts/contract';
import { type Context, inTransaction } from '../../core/context';
import { invalidField, Refusal } from '../../core/refusal';
import { lockAccount } from '../access/lock-account';
import { attachPhotos } from '../media/photos';
import { requireCity } from '../places/cities';
import { readMe } from './me';

export async function createProfile(
  ctx: Context,
  accountId: string,
  profile: NewProfile,
): Promise<Me> {
  const { cityId, ...fields } = profile;
  const problem = birthDateProblem(fields.birthDate, ctx.now());
  if (problem) throw invalidField('birthDate', problem);
  const city = requireCity(cityId);

  return inTransaction(ctx, async (tx) => {
    await lockAccount(tx, accountId);
    const user = await tx.db
      .insertInto('users')
      .values({ ...fields, city, authId: accountId, createdAt: tx.now() })
      .onConflict((conflict) => conflict.column('authId').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) throw new Refusal('profile_exists');

    await attachPhotos(tx, fields.photoUrls, { accountId, purpose: 'profile', to: user.id });
    return readMe(tx, accountId);
  });
}
