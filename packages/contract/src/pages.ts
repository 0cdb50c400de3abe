import { appPaths, pagePaths } from './links';
import { idParamsSchema, type Routes } from './route';

const PAGE = { method: 'GET', access: 'public', produces: 'text/html; charset=utf-8' } as const;

export const pageRoutes = {
  termsPage: { ...PAGE, path: pagePaths.terms, summary: 'The terms of use' },
  privacyPage: { ...PAGE, path: pagePaths.privacy, summary: 'The privacy policy' },
  supportPage: { ...PAGE, path: pagePaths.support, summary: 'Help, and how to reach us' },
  eventLinkPage: {
    ...PAGE,
    path: appPaths.event(':id'),
    summary: 'Offers to open an event in the app, and tells nothing about it',
    params: idParamsSchema,
  },
  requestsLinkPage: {
    ...PAGE,
    path: appPaths.requests(':id'),
    summary: 'Offers to open an event’s requests in the app',
    params: idParamsSchema,
  },
  plansLinkPage: { ...PAGE, path: appPaths.plans, summary: 'Offers to open Plans in the app' },
} as const satisfies Routes;
