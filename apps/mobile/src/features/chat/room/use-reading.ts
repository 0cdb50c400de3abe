import { useIsFocused } from '@react-navigation/native';
import type { ViewToken } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useIsForeground } from '../../../core/server/online';
import { recountUnread } from '../list/conversations';
import { markRead } from '../list/read-marks';
import { type Row, seqOf } from './rows';

interface Reading {
  /** The list has found the place at which it opens. */
  hasSettled: boolean;
  /** The newest message that is on screen or above it. */
  reachedSeq: number;
  onViewableItemsChanged: (change: { viewableItems: ViewToken<Row>[] }) => void;
}

/** Watches what is on screen, and marks it as read while the member can see it. */
export function useReading(conversationId: string, rows: Row[], isAtEnd: boolean): Reading {
  const isFocused = useIsFocused();
  const isWatched = useIsForeground() && isFocused;
  const [lowestKey, setLowestKey] = useState<string>();

  // FlashList may report no row at all as viewable in a chat that is too short to scroll.
  const lowestIndex = rows.findIndex(({ key }) => key === lowestKey);
  const reached = isAtEnd ? rows : rows.slice(0, lowestIndex + 1);
  const reachedSeq = seqOf(reached.findLast((row) => seqOf(row) !== null)) ?? 0;

  const markedSeq = useRef(0);
  useEffect(() => {
    if (!isWatched || reachedSeq <= markedSeq.current) return;
    markedSeq.current = reachedSeq;
    markRead(conversationId, reachedSeq);
  }, [conversationId, isWatched, reachedSeq]);
  useEffect(() => () => recountUnread(conversationId), [conversationId]);

  return {
    hasSettled: lowestKey !== undefined,
    reachedSeq,
    onViewableItemsChanged({ viewableItems }) {
      // During a fling no row stays on screen for long enough to count.
      const lowest = viewableItems.at(-1);
      if (lowest) setLowestKey(lowest.key);
    },
  };
}
