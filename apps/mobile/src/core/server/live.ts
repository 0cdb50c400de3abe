import type {
  ClientEventName,
  ClientPayload,
  ServerEventName,
  ServerPayload,
} from '@hereabouts/contract';
import { useEffect, useEffectEvent } from 'react';
import { useConnection } from './online';
import { ask, onServerEvent } from './socket';

export function useServerEvent<Name extends ServerEventName>(
  name: Name,
  handle: (payload: ServerPayload<Name>) => void,
): void {
  const onEvent = useEffectEvent(handle);
  useEffect(() => onServerEvent(name, (payload) => onEvent(payload)), [name]);
}

/** Whether live events are arriving: the socket is up and the app is in the foreground. */
export function useIsLive(): boolean {
  return useConnection(({ link, isForeground }) => link === 'up' && isForeground);
}

/** Socket.IO replays nothing, so this runs on every connect and return to the foreground. */
export function useCatchUp(catchUp: () => void): void {
  const isLive = useIsLive();
  const onLive = useEffectEvent(catchUp);
  useEffect(() => {
    if (isLive) onLive();
  }, [isLive]);
}

/** For events that are sent again at the next catch-up, so that a lost one does no harm. */
export function tell<Name extends ClientEventName>(name: Name, payload: ClientPayload<Name>): void {
  ask(name, payload).catch(() => undefined);
}
