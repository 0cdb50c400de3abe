import { outside } from '../../core/outside';
import { showToast } from '../../core/toast';
import type { LocalPhoto, PhotoSource } from '../../device/photos';
import { choose, type MenuItem } from '../overlays/prompts';

const SOURCES: (MenuItem & { source: PhotoSource })[] = [
  { source: 'camera', icon: 'camera', title: 'Take a photo' },
  { source: 'library', icon: 'images', title: 'Choose from library' },
];

/** Asks for the source, then for the photo. When there is none, the member already knows why. */
export async function pickPhoto(): Promise<LocalPhoto | null> {
  const { photos, system } = outside();
  const choice = await choose(SOURCES);
  if (!choice) return null;

  const picked = await photos.pick(choice.source).catch(() => 'failed' as const);
  if (picked === 'failed') {
    showToast({ kind: 'problem', title: 'That photo couldn’t be opened. Try another one.' });
  }
  if (picked === 'denied') {
    showToast({
      kind: 'problem',
      title: 'Hereabouts can’t use the camera',
      body: 'Tap to allow it in Settings.',
      onPress: system.openSettings,
    });
  }
  return typeof picked === 'string' ? null : picked;
}
