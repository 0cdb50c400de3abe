import { useEffect } from 'react';
import { useIsForeground, useIsOnline } from '../../core/server/online';
import { refreshMe } from '../../core/session/session';

const ASK_EVERY_MS = 60_000;

/**
 * Keeps asking for the profile, which opens the app when it comes. Outside the app no socket tells
 * of a lifted suspension, or of a profile that could not be fetched at the start.
 */
export function useAwaitAdmission(): void {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    void refreshMe();
    const timer = setInterval(refreshMe, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isOnline, isForeground]);
}
