import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { listCases } from './case-queue';
import { resolveCase } from './resolve-case';
import { listVerifications, reviewVerification } from './selfies';
import { listSuspensions } from './suspension-list';
import { liftSuspension } from './suspensions';

export const moderation: Feature = {
  routes: [
    route(api.getCases, (ctx, { viewer }) => listCases(ctx, viewer.id)),
    route(api.resolveCase, (ctx, { viewer, params, body }) =>
      resolveCase(ctx, viewer.id, params.id, body),
    ),
    route(api.getVerifications, (ctx, { viewer }) => listVerifications(ctx, viewer.id)),
    route(api.reviewVerification, (ctx, { viewer, params, body }) =>
      reviewVerification(ctx, viewer.id, params.id, body.verdict),
    ),
    route(api.getSuspensions, (ctx, { query }) => listSuspensions(ctx, query.q)),
    route(api.liftSuspension, (ctx, { viewer, params }) =>
      liftSuspension(ctx, viewer.id, params.userId),
    ),
  ],
};
