import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSettled } from '../../../core/use-settled';
import { indexOfSeq, type Row } from './rows';
import type { Destination } from './use-jumps';

const HIGHLIGHT_MS = 1200;

interface Travel {
  isUnderWay: boolean;
  highlightedSeq: number | null;
  /** For when the member takes over. */
  stop: () => void;
}

/** A row is centred above the keyboard. One that does not fit there shows its start, as quoted. */
function placeFor(
  list: FlashListRef<Row>,
  index: number,
): { viewPosition: number; viewOffset?: number } {
  const covered = KeyboardController.isVisible() ? KeyboardController.state().height : 0;
  const fits = (list.getLayout(index)?.height ?? 0) <= list.getWindowSize().height - covered;
  return fits ? { viewPosition: 0.5, viewOffset: covered / 2 } : { viewPosition: 0 };
}

/** Scrolls the list to each new destination, and highlights its message for a moment. */
export function useTravel(
  list: RefObject<FlashListRef<Row> | null>,
  rows: Row[],
  destination: Destination | null,
): Travel {
  const glides = !useReducedMotion();
  const [reached, setReached] = useState<Destination | null>(null);
  const faded = useSettled(reached, HIGHLIGHT_MS);
  const seq = destination?.seq ?? null;
  const index = seq === null ? null : indexOfSeq(rows, seq);

  useEffect(() => {
    if (destination === reached) return;
    let isCurrent = true;

    async function scroll(animated: boolean): Promise<void> {
      if (index === null) return list.current?.scrollToEnd({ animated: glides });
      await list.current?.scrollToIndex({ index, animated, ...placeFor(list.current, index) });
    }

    // A new list undoes the first glide as it finds its own place, and a glide can fall short.
    async function travel(): Promise<void> {
      for (const animated of [glides, glides, false]) if (isCurrent) await scroll(animated);
      if (isCurrent) setReached(destination);
    }

    void travel();
    return () => {
      isCurrent = false;
    };
  }, [list, destination, reached, index, glides]);

  return {
    isUnderWay: destination !== reached,
    highlightedSeq: destination === faded ? null : seq,
    stop: () => setReached(destination),
  };
}
