import { storage } from '@hereabouts/mobile/src/core/session/storage';
import type { TokenStore } from '@hereabouts/mobile/src/device/token-store';

export function createStandInTokenStore(key: string): TokenStore {
  return {
    read: () => storage.getItem(key),
    write: (token) => storage.setItem(key, token),
    clear: () => storage.removeItem(key),
  };
}
