import type { Context } from '../../core/context';

const REPORTERS_THAT_HIDE = 3;

/** Hides a member from People, or shows them again, by the open reports on their profile. */
export async function updateAutoHide(tx: Context, userId: string): Promise<void> {
  const { reporters } = await tx.db
    .selectFrom('reports')
    .select((eb) => eb.fn.count<number>('reporterId').distinct().as('reporters'))
    .where('targetType', '=', 'user')
    .where('targetId', '=', userId)
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  await tx.db
    .updateTable('users')
    .set({ underReview: reporters >= REPORTERS_THAT_HIDE })
    .where('id', '=', userId)
    .execute();
}
