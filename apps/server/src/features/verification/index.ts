import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { readMe } from '../profile/me';
import { poseFor } from './pose';
import { requestVerification } from './request';

export const verification: Feature = {
  routes: [
    route(api.getPose, async (ctx, { viewer }) => ({ poseCode: await poseFor(ctx, viewer.id) })),
    route(api.requestVerification, async (ctx, { viewer, body }) => {
      await requestVerification(ctx, viewer, body.selfieUrl);
      return readMe(ctx, viewer.accountId);
    }),
  ],
};
