import { pickPhoto } from '../../../components/forms/pick-photo';
import { outside } from '../../../core/outside';
import { showError } from '../../../core/toast';
import type { LocalPhoto } from '../../../device/photos';
import { changeDraft, useDrafts } from './drafts';

async function attach(
  conversationId: string,
  pick: () => Promise<LocalPhoto | null>,
): Promise<void> {
  changeDraft(conversationId, { isPicking: true });
  try {
    const picked = await pick();
    if (!picked) return;
    const name = outside().keptPhotos.keep(picked.uri);
    changeDraft(conversationId, { photo: { name, aspect: picked.width / picked.height } });
  } catch (error) {
    showError(error);
  } finally {
    changeDraft(conversationId, { isPicking: false });
  }
}

/** The photo joins the draft, so the member sees it and can add words before it goes. */
export function attachPhoto(conversationId: string): Promise<void> {
  return attach(conversationId, pickPhoto);
}

/** Android may end the app while its picker is open. The photo still reaches its draft. */
export async function recoverPickedPhoto(): Promise<void> {
  for (const [conversationId, { isPicking }] of Object.entries(useDrafts.getState())) {
    if (isPicking) await attach(conversationId, outside().photos.recoverPicked);
  }
}
