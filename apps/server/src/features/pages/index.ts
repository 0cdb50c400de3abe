import { api, appPaths } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { contactAddress } from '../safety/contact';
import { linkPage } from './link';
import { privacyPage } from './privacy';
import { supportPage } from './support';
import { termsPage } from './terms';

export const pages: Feature = {
  routes: [
    route(api.termsPage, () => termsPage),
    route(api.privacyPage, () => privacyPage),
    route(api.supportPage, (ctx) => supportPage(contactAddress(ctx.settings))),
    route(api.eventLinkPage, (_, { params }) =>
      linkPage('See this event', appPaths.event(params.id)),
    ),
    route(api.requestsLinkPage, (_, { params }) =>
      linkPage('See who wants to come', appPaths.requests(params.id)),
    ),
    route(api.plansLinkPage, () => linkPage('See your plans', appPaths.plans)),
  ],
};
