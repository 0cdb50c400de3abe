import type { Outside } from '@hereabouts/mobile/src/core/outside';
import { STORAGE_KEYS } from '../protocol';
import { createStandInBilling } from './billing';
import { createStandInKeptPhotos } from './kept-photos';
import { standInLocation } from './location';
import { createStandInNotifications } from './notifications';
import { createStandInPush } from './push';
import { createStandInSelfieCamera } from './selfie-camera';
import { createStandInSocialSignIn } from './social-sign-in';
import { createStandInTokenStore } from './token-store';

/** The stand-ins that need no browser, and so serve the preview and the phone tests alike. */
export function createStandIns(
  serverUrl: string,
): Omit<Outside, 'system' | 'photos' | 'maps' | 'datePicker'> {
  return {
    serverUrl,
    tokenStore: createStandInTokenStore(STORAGE_KEYS.token),
    unrevokedTokenStore: createStandInTokenStore('stand-in-unrevoked-tokens'),
    location: standInLocation,
    keptPhotos: createStandInKeptPhotos(),
    selfieCamera: createStandInSelfieCamera(),
    notifications: createStandInNotifications(),
    socialSignIn: createStandInSocialSignIn(),
    billing: createStandInBilling(serverUrl),
    push: createStandInPush(serverUrl),
  };
}
