import type { Feature } from '../../core/feature';

export const joining: Feature = {
  routes: [],
};
