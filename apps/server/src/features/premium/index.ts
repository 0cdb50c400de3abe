import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { readMe } from '../profile/me';
import { startBoost } from './boost';
import { recheckAllSubscriptions, recheckSubscription, redeemReceipt } from './subscriptions';

export const premium: Feature = {
  routes: [
    route(api.redeemReceipt, async (ctx, { viewer, body }) => {
      await redeemReceipt(ctx, { userId: viewer.id, receipt: body.receipt });
      return readMe(ctx, viewer.accountId);
    }),
    route(api.startBoost, async (ctx, { viewer }) => {
      await startBoost(ctx, viewer);
      return readMe(ctx, viewer.accountId);
    }),
  ],
  jobs: [recheckSubscription, recheckAllSubscriptions],
};
