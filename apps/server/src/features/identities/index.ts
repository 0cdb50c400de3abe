import type { Feature } from '../../core/feature';

export const identities: Feature = {
  routes: [],
};
