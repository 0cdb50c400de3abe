import type { Maps } from '@hereabouts/mobile/src/device/maps';

export function createStandInMaps(): Maps {
  return {};
}
