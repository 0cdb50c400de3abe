import type { Feature } from '../../core/feature';

export const moderation: Feature = {
  routes: [],
};
