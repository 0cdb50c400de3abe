import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { storage } from '../../core/session/storage';
import type { TokenStore } from '../token-store';

function createTokenStore(key: string): TokenStore {
  // The iOS keychain outlives an uninstall. This mark does not, so a new install starts signed out.
  const writtenHereKey = `has-${key}`;

  return {
    async read() {
      if (!(await storage.getItem(writtenHereKey))) return null;
      // An Android backup brings the entry back without the key that decrypts it.
      return getItemAsync(key).catch(() => null);
    },
    async write(token) {
      await setItemAsync(key, token);
      await storage.setItem(writtenHereKey, 'yes');
    },
    clear: () => deleteItemAsync(key),
  };
}

export const tokenStore = createTokenStore('session-token');
export const unrevokedTokenStore = createTokenStore('unrevoked-tokens');
