import type { Notice } from '@hereabouts/contract';
import type { Push } from '@hereabouts/mobile/src/device/push';
import axios from 'axios';
import { Platform } from 'react-native';

const COLLECT_EVERY_MS = 1000;

/** Collects this phone's pushes from the dev server, for as long as the app runs. */
export function createStandInPush(serverUrl: string): Push {
  const token = `stand-in-${Math.random().toString(36).slice(2)}`;

  return {
    register: async () => ({ token, platform: Platform.OS === 'ios' ? 'ios' : 'android' }),

    onReceive(listener) {
      const stop = new AbortController();
      const timer = setInterval(() => {
        axios.delete<Notice[]>(`${serverUrl}/dev/push/${token}`, { signal: stop.signal }).then(
          ({ data }) => data.forEach((notice) => listener(notice)),
          // Offline. The pushes wait on the server.
          () => undefined,
        );
      }, COLLECT_EVERY_MS);

      return () => {
        clearInterval(timer);
        stop.abort();
      };
    },
  };
}
