// Expo's way to let a config import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createBaseConfig } from './config/base-config';
import { readReleaseSettings } from './config/release-settings';

function withGoogleSignIn(
  config: ExpoConfig,
  webClientId: string,
  iosClientId: string,
): ExpoConfig {
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ['@react-native-google-signin/google-signin', { iosUrlScheme }],
    ],
    extra: { ...config.extra, googleClientIds: { webClientId, iosClientId } },
  };
}

export default function createReleaseConfig(): ExpoConfig {
  const settings = readReleaseSettings(process.env);
  const base = createBaseConfig({
    appId: settings.APP_ID,
    assets: './assets',
    mapKeys: { android: settings.GOOGLE_MAPS_ANDROID_KEY, ios: settings.GOOGLE_MAPS_IOS_KEY },
  });

  const config: ExpoConfig = {
    ...base,
    ios: {
      ...base.ios,
      buildNumber: settings.BUILD_NUMBER,
      usesAppleSignIn: true,
      // Expo's default lets plain HTTP through on the local network, which only Metro needs.
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: { ...base.android, versionCode: Number(settings.BUILD_NUMBER) },
    extra: { serverUrl: settings.SERVER_URL.replace(/\/$/, '') },
  };

  const { GOOGLE_WEB_CLIENT_ID: webClientId, GOOGLE_IOS_CLIENT_ID: iosClientId } = settings;
  return webClientId && iosClientId ? withGoogleSignIn(config, webClientId, iosClientId) : config;
}
