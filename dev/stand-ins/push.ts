import type { Push } from '@hereabouts/mobile/src/device/push';

export function createStandInPush(_serverUrl: string): Push {
  return {};
}
