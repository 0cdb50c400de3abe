import { forgetShownPhotos } from './photo-cache';
import { queryClient, refreshKey } from './queries';

/** For when the member has lost sight of something, and any cached reply or photo may hold it. */
export function forgetWhatWasSeen(): void {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void refreshKey([]);
  void forgetShownPhotos();
}
