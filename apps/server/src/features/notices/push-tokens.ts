import type { PushTarget } from '@hereabouts/contract';
import { type Context, inTransaction } from '../../core/context';
import { Refusal } from '../../core/refusal';

/** A session has one token, and a token belongs to the last session that registered it. */
export function registerPushToken(
  ctx: Context,
  sessionId: string,
  target: PushTarget,
): Promise<void> {
  const row = { ...target, sessionId, updatedAt: ctx.now() };

  return inTransaction(ctx, async (tx) => {
    // The lock holds back a sign-out that comes at this very moment.
    const session = await tx.db
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forUpdate()
      .executeTakeFirst();
    if (!session) throw new Refusal('signed_out');

    await tx.db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
    await tx.db
      .insertInto('pushTokens')
      .values(row)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
      .execute();
  });
}
