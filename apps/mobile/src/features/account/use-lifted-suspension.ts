import { useEffect } from 'react';
import { useIsForeground, useIsOnline } from '../../core/online';
import { refreshMe } from '../../core/session';

const ASK_EVERY_MS = 60_000;

/** A suspended member has no socket, so the app asks. Getting the profile opens the app again. */
export function useLiftedSuspension(): void {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    void refreshMe();
    const timer = setInterval(refreshMe, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isOnline, isForeground]);
}
