import { api, type Point, snapToGrid } from '@hereabouts/contract';
import { useEffect } from 'react';
import type { LocationAccess } from '../../device/location';
import { outside } from '../outside';
import { call } from '../server/http';
import { useIsForeground, useIsOnline } from '../server/online';
import { createMemberStore } from '../session/member-stores';

const FIX_TIMEOUT_MS = 8000;
const REFRESH_EVERY_MS = 3 * 60_000;

interface Position {
  /** `no_fix`: the phone may be asked where it is, but gives no answer. */
  status: 'locating' | 'found' | 'no_fix' | Exclude<LocationAccess, 'granted'>;
  point: Point | null;
  /** The grid cell that the server last took from this phone, and now measures distances from. */
  reportedCell: Point | null;
}

export const usePosition = createMemberStore<Position>({
  status: 'locating',
  point: null,
  reportedCell: null,
});

/** The phone's own call can hang for good, so this gives up with null. */
export function findFix(): Promise<Point | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    outside()
      .location.current()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function arriveAt(point: Point): Promise<void> {
  usePosition.setState({ status: 'found', point });
  await call(api.updateLocation, { body: point }).then(
    () => usePosition.setState({ reportedCell: snapToGrid(point) }),
    // The next round reports again.
    () => undefined,
  );
}

async function goWithout(status: Position['status']): Promise<void> {
  usePosition.setState({ status, point: null });
  await call(api.forgetLocation).then(
    () => usePosition.setState({ reportedCell: null }),
    // The next round asks again.
    () => undefined,
  );
}

/** Finds the phone and tells the server. It never prompts for permission. */
export async function locate(): Promise<void> {
  const { location } = outside();
  const access = await location.access();
  if (access !== 'granted') return goWithout(access);

  const lastKnown = usePosition.getState().point
    ? null
    : await location.lastKnown().catch(() => null);
  if (lastKnown) void arriveAt(lastKnown);

  const point = (await findFix()) ?? usePosition.getState().point;
  if (point) await arriveAt(point);
  else usePosition.setState({ status: 'no_fix' });
}

/** Shows the system's prompt while it still can be shown, and otherwise its Settings. */
export async function turnOnLocation(): Promise<void> {
  const { location, system } = outside();
  if ((await location.access()) === 'denied') return system.openSettings();
  await location.requestAccess();
  await locate();
}

/** Keeps the position and the member's activity fresh while the app is in the foreground. */
export function usePositionUpdates(): void {
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isForeground) return;
    void locate();
    const timer = setInterval(locate, REFRESH_EVERY_MS);
    return () => clearInterval(timer);
  }, [isForeground, isOnline]);
}
