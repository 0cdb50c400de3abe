import type { Feature } from '../../core/feature';

export const map: Feature = {
  routes: [],
};
