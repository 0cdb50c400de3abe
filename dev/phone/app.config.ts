// Expo's way to let a config import TypeScript.
import 'tsx/cjs';
import { createBaseConfig } from '@hereabouts/mobile/config/base-config';
import type { ExpoConfig } from 'expo/config';

const mapKeys = {
  android: process.env.GOOGLE_MAPS_ANDROID_KEY,
  ios: process.env.GOOGLE_MAPS_IOS_KEY,
};

export default {
  ...createBaseConfig({
    appId: process.env.APP_ID ?? 'app.hereabouts.dev',
    assets: '../../apps/mobile/assets',
    mapKeys,
  }),
  name: 'Hereabouts dev',
  slug: 'hereabouts-dev',
  extra: { hasMapKeys: Boolean(mapKeys.android && mapKeys.ios) },
} satisfies ExpoConfig;
