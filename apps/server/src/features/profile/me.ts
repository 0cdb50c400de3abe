import { ageAt, type Me } from '@hereabouts/contract';
import type { NotNull } from 'kysely';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { isPremiumAt } from '../../core/sessions';

export async function findMe(ctx: Context, accountId: string): Promise<Me | null> {
  const row = await ctx.db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.authId')
    .select(['users.id', 'email', 'displayName', 'birthDate', 'gender', 'bio', 'photoUrls'])
    .select(['interests', 'city', 'verification', 'role', 'premiumUntil', 'boostedUntil'])
    .select(['hideDistance', 'sleepMode', 'emailNotices'])
    .where('accounts.id', '=', accountId)
    .$narrowType<{ birthDate: NotNull; city: NotNull }>()
    .executeTakeFirst();
  if (!row) return null;

  return {
    ...row,
    age: ageAt(row.birthDate, ctx.now()),
    isPremium: isPremiumAt(row.premiumUntil, ctx.now()),
    premiumUntil: row.premiumUntil?.toISOString() ?? null,
    boostedUntil: row.boostedUntil?.toISOString() ?? null,
  };
}

export async function readMe(ctx: Context, accountId: string): Promise<Me> {
  const me = await findMe(ctx, accountId);
  if (!me) throw new Refusal('profile_required');
  return me;
}
