import { api } from '@hereabouts/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { searchCities } from './cities';

export const places: Feature = {
  routes: [
    route(api.searchCities, (_, { query }) => ({ cities: searchCities(query.q, query.near) })),
    route(api.searchPlaces, (_, { query }) => ({
      places: searchCities(query.q, query.near).map((city) => ({ ...city, kind: 'city' as const })),
    })),
  ],
};
