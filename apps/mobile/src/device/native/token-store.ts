import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStore } from '../token-store';

const TOKEN_KEY = 'session-token';
// The iOS keychain outlives an uninstall. This mark does not, so a new install starts signed out.
const WRITTEN_HERE_KEY = 'has-session-token';

export const tokenStore: TokenStore = {
  async read() {
    if (!(await AsyncStorage.getItem(WRITTEN_HERE_KEY))) return null;
    // An Android backup brings the entry back without the key that decrypts it.
    return getItemAsync(TOKEN_KEY).catch(() => null);
  },
  async write(token) {
    await setItemAsync(TOKEN_KEY, token);
    await AsyncStorage.setItem(WRITTEN_HERE_KEY, 'yes');
  },
  clear: () => deleteItemAsync(TOKEN_KEY),
};
