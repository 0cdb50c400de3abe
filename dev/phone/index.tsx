import { createApp } from '@hereabouts/mobile/src/app';
import { nativeAdapters } from '@hereabouts/mobile/src/device/native';
import { createNativeMaps } from '@hereabouts/mobile/src/device/native/maps';
import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { NativeModules } from 'react-native';
import { DevPanel } from '../panel/dev-panel';
import { createStandIns } from '../stand-ins';
import { LocationSwitch, switchableLocation } from './location-switch';

// The dev server runs on the machine that this bundle came from.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
// Expo Go is built already, so our keys never reach its map.
const hasGoogleMaps = Constants.expoConfig?.extra?.hasMapKeys && !isRunningInExpoGo();

const App = createApp({
  ...createStandIns(`http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`),
  ...nativeAdapters,
  location: switchableLocation,
  maps: createNativeMaps(hasGoogleMaps ? 'google' : 'default'),
});

function DevApp(): ReactNode {
  return (
    <>
      <App />
      <DevPanel>
        <LocationSwitch />
      </DevPanel>
    </>
  );
}

registerRootComponent(DevApp);
