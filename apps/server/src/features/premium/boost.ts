import { BOOST_LIMITS, nextBoostAt } from '@hereabouts/contract';
import { addMinutes } from 'date-fns';
import { type Context, inTransaction } from '../../core/context';
import { emitToMembers } from '../../core/live';
import { Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { lockViewer } from '../access/lock-member';
import { isListedInPeople } from '../access/people';

export async function startBoost(ctx: Context, viewer: Viewer): Promise<void> {
  if (!viewer.isPremium) throw new Refusal('premium_required');

  await inTransaction(ctx, async (tx) => {
    const now = tx.now();
    const { boostedUntil } = await lockViewer(tx, viewer);
    if (boostedUntil && nextBoostAt(boostedUntil) > now) throw new Refusal('boost_used');

    const listing = await tx.db
      .selectFrom('presence')
      .select('userId')
      .where('userId', '=', viewer.id)
      .where(isListedInPeople(now))
      .executeTakeFirst();
    if (!listing) throw new Refusal('boost_unseen');

    await tx.db
      .updateTable('users')
      .set({ boostedUntil: addMinutes(now, BOOST_LIMITS.minutes) })
      .where('id', '=', viewer.id)
      .execute();
    emitToMembers(tx, [viewer.id], 'me:update', {});
  });
}
