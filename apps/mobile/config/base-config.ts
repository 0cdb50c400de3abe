import { APP_SCHEME } from '@hereabouts/contract';
import type { ExpoConfig } from 'expo/config';
import { ANDROID_PERMISSIONS, PERMISSION_PLUGINS } from './permissions';

const PAGE_COLORS = { light: '#F0F0F0', dark: '#111114' };
const VIOLET = '#7C3AED';

interface Build {
  /** The iOS bundle identifier and the Android package name. */
  appId: string;
  /** The path from the Expo project to the app's assets. */
  assets: string;
  mapKeys: { android?: string; ios?: string };
}

/** What the release and the development build have in common. */
export function createBaseConfig({ appId, assets, mapKeys }: Build): ExpoConfig {
  return {
    name: 'Hereabouts',
    slug: 'hereabouts',
    version: '1.0.0',
    scheme: APP_SCHEME,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: VIOLET,
    icon: `${assets}/icon.png`,
    ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
    android: {
      package: appId,
      // A backup would hold the cached chats.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-foreground.png`,
        backgroundImage: `${assets}/adaptive-background.png`,
        monochromeImage: `${assets}/adaptive-monochrome.png`,
      },
      ...ANDROID_PERMISSIONS,
    },
    plugins: [
      ...PERMISSION_PLUGINS,
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-notifications', { icon: `${assets}/notification-icon.png`, color: VIOLET }],
      [
        'expo-splash-screen',
        {
          image: `${assets}/splash.png`,
          imageWidth: 128,
          backgroundColor: PAGE_COLORS.light,
          dark: { image: `${assets}/splash.png`, backgroundColor: PAGE_COLORS.dark },
        },
      ],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: mapKeys.android, iosGoogleMapsApiKey: mapKeys.ios },
      ],
    ],
  };
}
