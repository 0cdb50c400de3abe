import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';

interface Connection {
  hasNetwork: boolean;
  isForeground: boolean;
  /** The socket. It is `untried` for a guest, and until its first attempt has an outcome. */
  link: 'untried' | 'up' | 'down';
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  isForeground: true,
  link: 'untried',
}));

/** The one place that decides what "offline" means. */
function isOnline({ hasNetwork, link }: Connection): boolean {
  return hasNetwork && link !== 'down';
}

export function useIsOnline(): boolean {
  return useConnection(isOnline);
}

export function useIsForeground(): boolean {
  return useConnection((connection) => connection.isForeground);
}

/** Follows the network and the app's state until the returned function is called. */
export function watchConnection(): () => void {
  // Left on, NetInfo would keep calling a Google address. Our own socket is the better test.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const stopTellingQuery = useConnection.subscribe((connection) => {
    onlineManager.setOnline(isOnline(connection));
    focusManager.setFocused(connection.isForeground);
  });
  useConnection.setState(useConnection.getInitialState());
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) =>
    useConnection.setState({ hasNetwork: isConnected !== false }),
  );
  const appState = AppState.addEventListener('change', (state) =>
    useConnection.setState({ isForeground: state !== 'background' }),
  );

  return () => {
    appState.remove();
    stopWatchingNetwork();
    stopTellingQuery();
  };
}
