import { useIsFocused } from '@react-navigation/native';
import type { ViewToken } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useIsForeground } from '../../../core/online';
import { useSettled } from '../../../core/use-settled';
import { updateRoom } from '../history/rooms';
import { markRead } from '../list/read-marks';
import { type Row, seqOf } from './rows';

/** Long enough for the list to follow a new message, so that the down button does not flicker. */
const FOLLOW_MS = 400;

interface Reading {
  /** The newest message that is on screen or above it. */
  reachedSeq: number;
  isAtLastRow: boolean;
  onViewableItemsChanged: (change: { viewableItems: ViewToken<Row>[] }) => void;
}

/** Follows what is on screen, and marks it as read while the member can see it. */
export function useReading(conversationId: string, rows: Row[]): Reading {
  const isFocused = useIsFocused();
  const isWatched = useIsForeground() && isFocused;
  const [lowestKey, setLowestKey] = useState<string>();

  const reached = rows.slice(0, rows.findIndex(({ key }) => key === lowestKey) + 1);
  const reachedSeq = seqOf(reached.findLast((row) => seqOf(row) !== null)) ?? 0;

  const markedSeq = useRef(0);
  useEffect(() => {
    if (!isWatched || reachedSeq <= markedSeq.current) return;
    markedSeq.current = reachedSeq;
    markRead(conversationId, reachedSeq);
  }, [conversationId, isWatched, reachedSeq]);

  const isAtLastRow = useSettled(
    lowestKey === undefined || reached.length === rows.length,
    FOLLOW_MS,
  );
  useEffect(
    () => updateRoom(conversationId, { isFollowing: isAtLastRow }),
    [conversationId, isAtLastRow],
  );

  return {
    reachedSeq,
    isAtLastRow,
    onViewableItemsChanged({ viewableItems }) {
      // During a fling no row stays on screen for long enough to count.
      const lowest = viewableItems.at(-1);
      if (lowest) setLowestKey(lowest.key);
    },
  };
}
