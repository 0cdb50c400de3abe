import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { createProfile } from './create-profile';
import { readMe } from './me';
import { forgetPosition, updatePosition } from './position';
import { updateProfile } from './update-profile';

export const profile: Feature = {
  routes: [
    route(api.createProfile, (ctx, { session, body }) =>
      createProfile(ctx, session.accountId, body),
    ),
    route(api.getMe, (ctx, { viewer }) => readMe(ctx, viewer.accountId)),
    route(api.updateMe, (ctx, { viewer, body }) => updateProfile(ctx, viewer, body)),
    route(api.updateLocation, (ctx, { viewer, body }) => updatePosition(ctx, viewer.id, body)),
    route(api.forgetLocation, (ctx, { viewer }) => forgetPosition(ctx, viewer.id)),
  ],
};
