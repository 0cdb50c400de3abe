import { useEffect } from 'react';
import { refreshEvent, useEventUpdates } from './events';
import { forgetWhatWasSeen } from './forget';
import { useCatchUp, useServerEvent } from './live';
import { queryClient } from './queries';
import { refreshMe } from './session';
import { useSession } from './session-state';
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
