import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { findCities } from './cities';
import { findByName } from './search';
import { describeSpot } from './spot';
import { toCity } from './table';

const MAX_RESULTS = 8;

export const places: Feature = {
  routes: [
    route(api.searchCities, (_, { query }) => ({
      cities: findCities(query.q, query.near).slice(0, MAX_RESULTS).map(toCity),
    })),
    route(api.searchPlaces, (_, { query }) => ({
      places: findByName(query.q, query.near)
        .slice(0, MAX_RESULTS)
        .map((entry) => ({ ...toCity(entry), kind: entry.kind })),
    })),
    route(api.describeSpot, (ctx, { body }) => describeSpot(body, ctx.now())),
  ],
};
