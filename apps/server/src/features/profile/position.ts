import { type Point, snapToGrid } from '@hereabouts/contract';
import type { Context } from '../../core/context';
import { sqlPoint } from '../../core/sql';

/** The exact position is never stored: with it, the distance filter would lead to someone's door. */
export async function updatePosition(ctx: Context, userId: string, exact: Point): Promise<void> {
  const position = sqlPoint(snapToGrid(exact));
  const activeAt = ctx.now();

  await ctx.db
    .insertInto('presence')
    .columns(['userId', 'birthDate', 'sleepMode', 'interests', 'position', 'activeAt'])
    .expression((eb) =>
      eb
        .selectFrom('users')
        .select(['id', 'birthDate', 'sleepMode', 'interests'])
        .select([position.as('position'), eb.val(activeAt).as('activeAt')])
        .where('id', '=', userId)
        .where('deletedAt', 'is', null)
        // Waits for a change that is under way, such as sleep mode, so that the copy has it.
        .forShare(),
    )
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ position, activeAt }))
    .execute();
}

export async function forgetPosition(ctx: Context, userId: string): Promise<void> {
  await ctx.db.deleteFrom('presence').where('userId', '=', userId).execute();
}

/** People filters on copies of these fields, so they change in the profile's own transaction. */
export async function copyProfileToPresence(tx: Context, userId: string): Promise<void> {
  await tx.db
    .updateTable('presence')
    .from('users')
    .set((eb) => ({ sleepMode: eb.ref('users.sleepMode'), interests: eb.ref('users.interests') }))
    .whereRef('users.id', '=', 'presence.userId')
    .where('users.id', '=', userId)
    .execute();
}
