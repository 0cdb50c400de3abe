import AsyncStorage from '@react-native-async-storage/async-storage';

/** Never rejects: when the phone's storage is full or broken, the app goes on from memory. */
export const storage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(key).catch(() => null),
  setItem: (key: string, value: string): Promise<void> =>
    AsyncStorage.setItem(key, value).catch(() => undefined),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(key).catch(() => undefined),
};
