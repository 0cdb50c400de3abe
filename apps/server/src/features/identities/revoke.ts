import type { NotNull } from 'kysely';
import type { Context } from '../../core/context';
import { enqueue, type Job } from '../../core/jobs';

export const revokeAppleToken: Job<{ refreshToken: string }> = {
  name: 'revoke-apple-token',
  async run(ctx, { refreshToken }) {
    await ctx.identityProviders.apple?.revoke(refreshToken);
  },
};

/** Has Apple forget that the account signed in here. Call it before the account's row goes. */
export async function revokeIdentities(tx: Context, accountId: string): Promise<void> {
  const tokens = await tx.db
    .selectFrom('identities')
    .select('refreshToken')
    .where('accountId', '=', accountId)
    .where('refreshToken', 'is not', null)
    .$narrowType<{ refreshToken: NotNull }>()
    .execute();
  await enqueue(tx, revokeAppleToken, tokens);
}
