import type { KeptPhotos } from '@hereabouts/mobile/src/device/kept-photos';

export function createStandInKeptPhotos(): KeptPhotos {
  return {};
}
