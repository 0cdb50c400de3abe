import type { Context } from '../../core/context';
import type { Viewer } from '../../core/sessions';
import type { EventRow } from '../../core/tables/events';
import { attachPhotos, deletePhotos } from '../media/photos';

/** Attaches the new cover and deletes the one it replaces. Undefined leaves the cover alone. */
export async function replaceCover(
  tx: Context,
  host: Viewer,
  event: Pick<EventRow, 'id' | 'coverUrl'>,
  coverUrl: string | null | undefined,
): Promise<void> {
  if (coverUrl === undefined || coverUrl === event.coverUrl) return;
  if (coverUrl) {
    await attachPhotos(tx, [coverUrl], {
      accountId: host.accountId,
      purpose: 'cover',
      to: event.id,
    });
  }
  if (event.coverUrl) await deletePhotos(tx, [event.coverUrl]);
}
