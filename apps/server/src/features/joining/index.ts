import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { listParticipants, listRequests } from './guest-lists';
import { approve, decide, decline, remove } from './host-decisions';
import { joinEvent } from './join';
import { leaveEvent } from './leave';
import { listPlans } from './plans';
import { setRequestNote } from './request-note';

export const joining: Feature = {
  routes: [
    route(api.joinEvent, (ctx, { viewer, params }) => joinEvent(ctx, viewer, params.id)),
    route(api.leaveEvent, (ctx, { viewer, params }) => leaveEvent(ctx, viewer, params.id)),
    route(api.setRequestNote, (ctx, { viewer, params, body }) =>
      setRequestNote(ctx, viewer, params.id, body.note),
    ),
    route(api.approveRequest, (ctx, { viewer, params }) => decide(ctx, viewer, params, approve)),
    route(api.declineRequest, (ctx, { viewer, params }) => decide(ctx, viewer, params, decline)),
    route(api.removeParticipant, (ctx, { viewer, params }) => decide(ctx, viewer, params, remove)),
    route(api.getJoinRequests, (ctx, { viewer, params, query }) =>
      listRequests(ctx, viewer, params.id, query.offset),
    ),
    route(api.getParticipants, (ctx, { viewer, params, query }) =>
      listParticipants(ctx, viewer, params.id, query.offset),
    ),
    route(api.getPlans, (ctx, { viewer, query }) => listPlans(ctx, viewer, query)),
  ],
};
