import type { Context } from '@hereabouts/server/src/core/context';
import { subDays } from 'date-fns';
import { topUpEvents } from './events';
import { gatherMembers, grantRoles } from './members';
import { blockPest, reportSpammer, verifyMembers } from './safety';
import { PAST_PLANS, PLANS } from './script';
import { holdDirectChats, makeFriends, refreshActivity } from './social';

/** Fills an empty database with a believable Chicago, and at later starts keeps it current. */
export async function seedDemoCity(ctx: Context): Promise<void> {
  const stage = await gatherMembers({ ...ctx, pushSender: null });
  await grantRoles(stage);
  await refreshActivity(stage);
  await topUpEvents(stage, PLANS, ctx.now());
  await topUpEvents(stage, PAST_PLANS, subDays(ctx.now(), 30));

  // The reports come last, so with one on file the rest has been done.
  if (await ctx.db.selectFrom('reports').select('id').limit(1).executeTakeFirst()) return;
  await makeFriends(stage);
  await holdDirectChats(stage);
  await verifyMembers(stage);
  await blockPest(stage);
  await reportSpammer(stage);
}
