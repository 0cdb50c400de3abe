import { datePicker } from './date-picker';
import { keptPhotos } from './kept-photos';
import { location } from './location';
import { notifications } from './notifications';
import { photos } from './photos';
import { selfieCamera } from './selfie-camera';
import { system } from './system';
import { tokenStore, unrevokedTokenStore } from './token-store';

/** The adapters that need no key or vendor, and so are the same in every build for a phone. */
export const nativeAdapters = {
  tokenStore,
  unrevokedTokenStore,
  system,
  location,
  photos,
  keptPhotos,
  selfieCamera,
  datePicker,
  notifications,
};
