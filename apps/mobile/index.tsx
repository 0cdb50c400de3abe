import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from './src/app';
import { nativeAdapters } from './src/device/native';
import { createNativeMaps } from './src/device/native/maps';
import { createNativeSocialSignIn } from './src/device/native/social-sign-in';

registerRootComponent(
  createApp({
    serverUrl: Constants.expoConfig?.extra?.serverUrl,
    ...nativeAdapters,
    maps: createNativeMaps('google'),
    socialSignIn: createNativeSocialSignIn(),
    billing: null,
    push: null,
  }),
);
