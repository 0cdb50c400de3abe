import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { roomOf, updateRoom } from '../history/rooms';
import type { Row } from './rows';

const NEAR_THE_END = 60;

type Handlers = Pick<
  FlashListProps<Row>,
  'onCommitLayoutEffect' | 'onScroll' | 'onContentSizeChange' | 'onLayout'
>;

/**
 * Keeps the newest message in view until the member scrolls up. FlashList's own autoscroll lets go
 * as soon as a burst of messages outruns it.
 */
export function useFollowing(
  conversationId: string,
  list: RefObject<FlashListRef<Row> | null>,
  isPaused: boolean,
): Handlers {
  const animated = !useReducedMotion();
  const lastScroll = useRef({ offset: 0, height: 0 });

  function setAtEnd(isAtEnd: boolean): void {
    const room = roomOf(conversationId);
    const isFollowing = isAtEnd && !room?.page?.hasNewer;
    if (room?.isFollowing !== isFollowing) updateRoom(conversationId, { isFollowing });
  }

  function follow(): void {
    if (!isPaused && roomOf(conversationId)?.isFollowing) list.current?.scrollToEnd({ animated });
  }

  return {
    onContentSizeChange: follow,
    onLayout: follow,

    // A list that fits on the screen never reports a scroll.
    onCommitLayoutEffect() {
      if (!list.current) return;
      const { getChildContainerDimensions, getWindowSize } = list.current;
      if (getChildContainerDimensions().height <= getWindowSize().height) setAtEnd(true);
    },

    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const before = lastScroll.current;
      const now = { offset: contentOffset.y, height: contentSize.height };
      lastScroll.current = now;

      // The offset also drops when rows above turn out shorter than the list had guessed.
      const shrinkage = Math.max(0, before.height - now.height);
      if (now.height - now.offset - layoutMeasurement.height < NEAR_THE_END) setAtEnd(true);
      else if (now.offset < before.offset - shrinkage) setAtEnd(false);
    },
  };
}
