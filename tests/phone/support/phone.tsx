import { createStandIns } from '@hereabouts/dev/stand-ins';
import { usePretendLocation } from '@hereabouts/dev/stand-ins/location';
import { createApp } from '@hereabouts/mobile/src/app';
import { useConnection } from '@hereabouts/mobile/src/core/server/online';
import { useSession } from '@hereabouts/mobile/src/core/session/session-state';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanupAsync, render, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestDatePicker } from './date-picker';
import { createTestMaps } from './maps';
import { createTestPhotos } from './photos';
import { createTestSystem } from './system';

function collectListeners(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The whole app on one phone. `phone.outside` holds the stand-ins that it was handed. */
export class Phone {
  networkListeners = new Set();
  appStateListeners = new Set();

  /** Leaves the phone as it is after a fresh install, online and in Chicago. */
  async reset(world, link) {
    Object.assign(this, { link, isConnected: true });
    link.restore();
    await AsyncStorage.clear();
    usePretendLocation.setState(usePretendLocation.getInitialState());

    this.outside = {
      ...createStandIns(link.url),
      system: createTestSystem(),
      photos: createTestPhotos(world),
      maps: createTestMaps(),
      datePicker: createTestDatePicker(),
    };
    NetInfo.addEventListener.mockImplementation((listener) => {
      listener({ isConnected: this.isConnected });
      return collectListeners(this.networkListeners, listener);
    });
    AppState.addEventListener.mockImplementation((_, listener) => ({
      remove: collectListeners(this.appStateListeners, listener),
    }));
  }

  /** A cold start: only what the app stored is still there. */
  async launch() {
    await cleanupAsync();
    const App = createApp(this.outside);
    render(<App />);
    await waitFor(() => expect(useSession.getState().stage).not.toBe('restoring'));
  }

  /** Starts the app signed in, and waits until live events reach it. */
  async launchAs(member) {
    await this.outside.tokenStore.write(member.token);
    await this.launch();
    if (member.id) await this.connected();
  }

  /** Goes on with the story on another member's phone. */
  async switchTo(member) {
    await cleanupAsync();
    await AsyncStorage.clear();
    await this.launchAs(member);
  }

  connected() {
    return waitFor(() => expect(useConnection.getState().link).toBe('up'));
  }

  /** All of the phone's storage, as one text. */
  async everythingStored() {
    return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  }

  setAirplaneMode(isOn) {
    this.isConnected = !isOn;
    if (isOn) this.link.cut();
    else this.link.restore();
    act(() => this.networkListeners.forEach((listener) => listener({ isConnected: !isOn })));
  }

  /** `state` is `active` or `background`. */
  setAppState(state) {
    act(() => this.appStateListeners.forEach((listener) => listener(state)));
  }

  /** Opens one of `appPaths`, as a tapped link does. */
  openLink(path) {
    act(() => this.outside.system.openLink(path));
  }
}
