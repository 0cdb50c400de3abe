import { useEffect } from 'react';
import { refreshEvent, useEventUpdates } from '../cache/events';
import { forgetWhatWasSeen } from '../cache/forget';
import { queryClient } from '../cache/queries';
import { refreshMe } from '../session/session';
import { useSession } from '../session/session-state';
import { useCatchUp, useServerEvent } from './live';
import { openSocket } from './socket';

/** Holds the member's socket open, and keeps what every feature shares in step with it. */
export function useServerLink(): void {
  const token = useSession((session) => session.token);
  useEffect(() => (token ? openSocket(token) : undefined), [token]);

  useCatchUp(() => {
    void refreshMe();
    void queryClient.invalidateQueries();
  });
  useServerEvent('me:update', refreshMe);
  useEventUpdates((eventIds) => Promise.all(eventIds.map(refreshEvent)));
  useServerEvent('visibility:update', forgetWhatWasSeen);
}
