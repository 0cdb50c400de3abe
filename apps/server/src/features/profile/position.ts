import { type Point, snapToGrid } from '@hereabouts/contract';
import type { Context } from '../../core/context';
import { sqlPoint } from '../../core/sql';

/** The exact position is never stored: with it, the distance filter would lead to someone's door. */
export async function updatePosition(ctx: Context, userId: string, exact: Point): Promise<void> {
  const presence = { position: sqlPoint(snapToGrid(exact)), activeAt: ctx.now() };
  await ctx.db
    .insertInto('presence')
    .values({ userId, ...presence })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(presence))
    .execute();
}
