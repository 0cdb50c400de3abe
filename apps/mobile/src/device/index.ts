import type { Billing } from './billing';
import type { DatePicker } from './date-picker';
import type { KeptPhotos } from './kept-photos';
import type { Location } from './location';
import type { Maps } from './maps';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { Push } from './push';
import type { SelfieCamera } from './selfie-camera';
import type { SocialSignIn } from './social-sign-in';
import type { System } from './system';
import type { TokenStore } from './token-store';

/** One small interface for each thing that the phone or a vendor does for the app. */
export interface Device {
  tokenStore: TokenStore;
  /** For the tokens of sign-outs that the server has not heard of yet. */
  unrevokedTokenStore: TokenStore;
  system: System;
  location: Location;
  maps: Maps;
  photos: Photos;
  keptPhotos: KeptPhotos;
  selfieCamera: SelfieCamera;
  datePicker: DatePicker;
  notifications: Notifications;
  socialSignIn: SocialSignIn;
  /** Null when no store is connected: the paywall then says that nothing is on sale. */
  billing: Billing | null;
  /** Null when no push service is connected. */
  push: Push | null;
}
