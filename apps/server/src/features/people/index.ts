import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { readMemberProfile } from './member-profile';
import { listPeople } from './nearby';
import { forgetOldVisits, listVisitors, recordVisit } from './visits';

export const people: Feature = {
  routes: [
    route(api.getPeople, (ctx, { viewer, query }) => listPeople(ctx, viewer, query)),
    route(api.getMember, async (ctx, { viewer, params }) => {
      const profile = await readMemberProfile(ctx, viewer, params.id);
      await recordVisit(ctx, viewer, profile.id);
      return profile;
    }),
    route(api.getVisitors, (ctx, { viewer, query }) => listVisitors(ctx, viewer, query.offset)),
  ],
  jobs: [forgetOldVisits],
};
