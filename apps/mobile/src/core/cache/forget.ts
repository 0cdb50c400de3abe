import { useEffect, useEffectEvent } from 'react';
import { forgetShownPhotos } from './photo-cache';
import { queryClient, refreshKey } from './queries';

const listeners = new Set<() => void>();

/** For when the member has lost sight of something, and any cached reply or photo may hold it. */
export function forgetWhatWasSeen(): void {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void refreshKey([]);
  void forgetShownPhotos();
  for (const listener of listeners) listener();
}

/** For a feature that keeps replies outside the query cache. */
export function useOnForget(forget: () => void): void {
  const onForget = useEffectEvent(forget);
  useEffect(() => {
    const listener = (): void => onForget();
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
}
