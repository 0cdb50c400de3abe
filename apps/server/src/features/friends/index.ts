import type { Feature } from '../../core/feature';

export const friends: Feature = {
  routes: [],
};
