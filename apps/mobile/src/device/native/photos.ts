import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { Photos } from '../photos';
import { shrinkPhoto } from './shrink-photo';

declare global {
  interface FormData {
    /** React Native reads the part from the file at `uri` as it sends. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export const photos: Photos = {
  async pick(source) {
    // The library opens in the system's own picker, which needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';

    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const picked = (await launch({ mediaTypes: 'images' })).assets?.[0];
    return picked ? shrinkPhoto(picked.uri) : 'cancelled';
  },

  async recoverPicked() {
    const result = await getPendingResultAsync();
    const picked = result && 'assets' in result ? result.assets?.[0] : undefined;
    return picked ? shrinkPhoto(picked.uri) : null;
  },

  async toFormData(uri) {
    const form = new FormData();
    form.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' });
    return form;
  },
};
