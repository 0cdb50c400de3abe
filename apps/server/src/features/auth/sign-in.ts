import { randomBytes } from 'node:crypto';
import type { SignedIn } from '@hereabouts/contract';
import { sql } from 'kysely';
import { type Context, inTransaction } from '../../core/context';
import { closeSockets, sessionRoom } from '../../core/live';
import type { Identity } from '../../core/outside/identity-providers';
import { hashToken } from '../../core/sessions';
import { findMe } from '../profile/me';
import { requireNotBarred } from './barred-sign-ins';

async function findOrCreateAccount(tx: Context, identity: Identity): Promise<string> {
  const { provider, subject, email } = identity;
  // Two first sign-ins at once would otherwise make two accounts.
  await sql`select pg_advisory_xact_lock(hashtext(${provider + subject}))`.execute(tx.db);

  const known = await tx.db
    .selectFrom('identities')
    .innerJoin('accounts', 'accounts.id', 'identities.accountId')
    .select('accountId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    // Waits out a deletion that is under way, and then finds nothing.
    .forKeyShare('accounts')
    .executeTakeFirst();
  if (known) return known.accountId;

  // An address that already has an account links this identity to it.
  const account = await tx.db
    .insertInto('accounts')
    .values({ email, createdAt: tx.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  // Asked last, because the insert may have waited for the deletion that sets the bar.
  await requireNotBarred(tx, identity);
  return account.id;
}

async function saveIdentity(tx: Context, identity: Identity, accountId: string): Promise<void> {
  const { provider, subject, refreshToken = null } = identity;
  await tx.db
    .insertInto('identities')
    .values({ provider, subject, accountId, refreshToken })
    .onConflict((conflict) =>
      conflict.columns(['provider', 'subject']).doUpdateSet({ refreshToken }),
    )
    .execute();
}

/** Starts a session for an identity that the caller has already verified. */
export function signIn(ctx: Context, identity: Identity): Promise<SignedIn> {
  return inTransaction(ctx, async (tx) => {
    const accountId = await findOrCreateAccount(tx, identity);
    await saveIdentity(tx, identity, accountId);

    const token = randomBytes(32).toString('base64url');
    await tx.db
      .insertInto('sessions')
      .values({ tokenHash: hashToken(token), accountId, createdAt: tx.now() })
      .execute();
    return { token, user: await findMe(tx, accountId) };
  });
}

export async function signOut(ctx: Context, sessionId: string): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  closeSockets(ctx, sessionRoom(sessionId));
}
