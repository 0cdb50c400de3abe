import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { emailNotice } from './email';
import { pushNotice } from './push';
import { registerPushToken } from './push-tokens';

export const notices: Feature = {
  routes: [
    route(api.registerPushToken, (ctx, { viewer, body }) =>
      registerPushToken(ctx, viewer.sessionId, body),
    ),
  ],
  jobs: [emailNotice, pushNotice],
};
