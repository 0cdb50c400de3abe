import type { PushTarget } from '@hereabouts/contract';
import { type Context, inTransaction } from '../../core/context';

/** A session has one token, and a token belongs to the last session that registered it. */
export function registerPushToken(
  ctx: Context,
  sessionId: string,
  target: PushTarget,
): Promise<void> {
  const row = { ...target, sessionId, updatedAt: ctx.now() };

  return inTransaction(ctx, async (tx) => {
    await tx.db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
    await tx.db
      .insertInto('pushTokens')
      .values(row)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
      .execute();
  });
}
