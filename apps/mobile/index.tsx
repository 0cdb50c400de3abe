import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from './src/app';
import { nativeAdapters } from './src/device/native';
import { appleSignIn } from './src/device/native/apple-sign-in';
import { createGoogleSignIn } from './src/device/native/google-sign-in';
import { createNativeMaps } from './src/device/native/maps';

const { serverUrl, googleClientIds } = Constants.expoConfig?.extra ?? {};

registerRootComponent(
  createApp({
    serverUrl,
    ...nativeAdapters,
    maps: createNativeMaps('google'),
    socialSignIn: {
      apple: Platform.OS === 'ios' ? appleSignIn : null,
      google: googleClientIds ? createGoogleSignIn(googleClientIds) : null,
    },
    billing: null,
    push: null,
  }),
);
