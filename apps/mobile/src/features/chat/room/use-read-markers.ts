import type { ReadMarker } from '@hereabouts/contract';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useIsLive, useServerEvent } from '../../../core/server/live';
import { ask } from '../../../core/server/socket';
import { useMe } from '../../../core/session/session-state';

const NONE: ReadMarker[] = [];

/** How far each of the others has read. The server tells this to premium members only. */
export function useReadMarkers(conversationId: string): ReadMarker[] {
  const { id: myId, isPremium } = useMe();
  const isLive = useIsLive();
  const isFocused = useIsFocused();
  const [markers, setMarkers] = useState(NONE);

  const join = useCallback(() => {
    if (!isLive || !isFocused) return;
    ask('conversation:join', { conversationId }).then(
      ({ readMarkers }) => setMarkers(readMarkers),
      // The next catch-up asks again.
      () => undefined,
    );
  }, [conversationId, isLive, isFocused]);
  useEffect(join, [join, isPremium]);
  useServerEvent('visibility:update', join);

  useServerEvent('message:read', ({ conversationId: readIn, userId, seq }) => {
    if (readIn !== conversationId || userId === myId) return;
    setMarkers((held) => [...held.filter((marker) => marker.userId !== userId), { userId, seq }]);
  });

  return isPremium ? markers : NONE;
}
