import type { Feature } from '../../core/feature';

export const pages: Feature = {
  routes: [],
};
