import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { deleteAccount } from './delete-account';

export const account: Feature = {
  routes: [route(api.deleteMe, (ctx, { session }) => deleteAccount(ctx, session.accountId))],
};
