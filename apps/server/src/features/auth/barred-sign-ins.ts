import { createHmac } from 'node:crypto';
import { addYears } from 'date-fns';
import type { Context } from '../../core/context';
import type { Job } from '../../core/jobs';
import type { Identity } from '../../core/outside/identity-providers';
import { Refusal } from '../../core/refusal';
import { isAnyOf } from '../../core/sql';

/** Keyed hashes can recognise an id or an address, but cannot give one back. */
function hashesOf(ctx: Context, { provider, subject, email }: Identity): string[] {
  const names = [`${provider} ${subject}`, ...(email ? [`email ${email}`] : [])];
  return names.map((name) =>
    createHmac('sha256', ctx.settings.SECRET_KEY).update(`barred ${name}`).digest('hex'),
  );
}

/** For a suspended account that is being deleted, so that deleting does not undo the suspension. */
export async function barSignIns(tx: Context, accountId: string): Promise<void> {
  const identities = await tx.db
    .selectFrom('identities')
    .innerJoin('accounts', 'accounts.id', 'identities.accountId')
    .select(['provider', 'subject', 'email'])
    .where('accountId', '=', accountId)
    .execute();
  const hashes = new Set(identities.flatMap((identity) => hashesOf(tx, identity)));
  const expiresAt = addYears(tx.now(), 1);

  await tx.db
    .insertInto('barredSignIns')
    .values([...hashes].map((hash) => ({ hash, expiresAt })))
    .onConflict((conflict) => conflict.column('hash').doUpdateSet({ expiresAt }))
    .execute();
}

export async function requireNotBarred(ctx: Context, identity: Identity): Promise<void> {
  const bar = await ctx.db
    .selectFrom('barredSignIns')
    .select('hash')
    .where(isAnyOf('hash', hashesOf(ctx, identity)))
    .where('expiresAt', '>', ctx.now())
    .executeTakeFirst();
  if (bar) throw new Refusal('sign_in_barred');
}

export const forgetExpiredBars: Job<void> = {
  name: 'forget-expired-bars',
  schedule: '0 4 * * *',
  async run(ctx) {
    await ctx.db.deleteFrom('barredSignIns').where('expiresAt', '<', ctx.now()).execute();
  },
};
