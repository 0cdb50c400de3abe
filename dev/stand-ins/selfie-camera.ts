import type { SelfieCamera } from '@hereabouts/mobile/src/device/selfie-camera';

export function createStandInSelfieCamera(): SelfieCamera {
  return {};
}
