import type { TokenStore } from '@hereabouts/mobile/src/device/token-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_KEYS } from '../protocol';

export const standInTokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(STORAGE_KEYS.token),
  write: (token) => AsyncStorage.setItem(STORAGE_KEYS.token, token),
  clear: () => AsyncStorage.removeItem(STORAGE_KEYS.token),
};
