import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { block, listBlocked, unblock } from './blocks';
import { contactAddress } from './contact';
import { fileReport } from './reports';

export const safety: Feature = {
  routes: [
    route(api.blockMember, (ctx, { viewer, body }) => block(ctx, viewer.id, body.userId)),
    route(api.getBlocked, (ctx, { viewer, query }) => listBlocked(ctx, viewer.id, query.offset)),
    route(api.unblockMember, (ctx, { viewer, params }) => unblock(ctx, viewer.id, params.userId)),
    route(api.report, (ctx, { viewer, body }) => fileReport(ctx, viewer.id, body)),
    route(api.getContact, (ctx) => ({ email: contactAddress(ctx.settings) })),
  ],
};
