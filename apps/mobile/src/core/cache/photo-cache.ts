import { Image } from 'expo-image';

/** For when the member may no longer see photos that the phone has already loaded. */
export async function forgetShownPhotos(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
