import { createApp } from '@hereabouts/mobile/src/app';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { DevPanel } from '../panel/dev-panel';
import { STORAGE_KEYS } from '../protocol';
import { createStandIns } from '../stand-ins';
import { usePretendLocation } from '../stand-ins/location';
import { usePretendCamera } from '../stand-ins/selfie-camera';
import { createStandInDatePicker } from './date-picker';
import { createStandInMaps } from './maps';
import { browserPhotos } from './photos';
import './preview.css';
import { browserSystem } from './system';

const WIDEST_PHONE = 500;

// A journey names its own server, and gets the app without the panel.
const journey = JSON.parse(localStorage.getItem(STORAGE_KEYS.journey) ?? 'null');
usePretendLocation.setState(journey?.location ?? {});
usePretendCamera.setState(journey?.camera ?? {});

const App = createApp({
  ...createStandIns(
    journey?.serverUrl ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`,
  ),
  system: browserSystem,
  photos: browserPhotos,
  maps: createStandInMaps(),
  datePicker: createStandInDatePicker(),
});

/** In a frame of its own, the app measures a window of a phone's size. */
function PhoneFrame(): ReactNode {
  return (
    <>
      <aside>
        Test logins and sign-in codes are under “dev” →
        <p>With a mouse, hold Shift to scroll sideways.</p>
      </aside>
      <iframe title="Hereabouts" src={`/phone${location.search}`} />
    </>
  );
}

function Preview(): ReactNode {
  if (innerWidth > WIDEST_PHONE) return <PhoneFrame />;
  return (
    <>
      <App />
      {!journey && <DevPanel />}
    </>
  );
}

registerRootComponent(Preview);
