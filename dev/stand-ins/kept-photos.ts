import type { KeptPhotos } from '@hereabouts/mobile/src/device/kept-photos';

/** A stand-in photo is a `data:` URI, which holds the picture and so serves as its own name. */
export function createStandInKeptPhotos(): KeptPhotos {
  return { keep: (uri) => uri, uriOf: (name) => name, keepOnly: () => undefined };
}
