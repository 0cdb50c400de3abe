import type { Maps } from '../maps';

export function createNativeMaps(_provider: 'google' | 'default'): Maps {
  return {};
}
