import type { MessagePage } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { hasCode } from '../../../core/server/failure';
import { useIsOnline } from '../../../core/server/online';
import { showError, showToast } from '../../../core/toast';
import { covers } from '../history/pages';
import { loadAround, loadNewest } from '../history/paging';
import { roomOf } from '../history/rooms';

/** Where the list is to go: a message, or with null the end. Each jump makes a new one. */
export interface Destination {
  seq: number | null;
}

export type JumpToOriginal = (originalSeq: number, replySeq: number | null) => void;

interface Jumps {
  destination: Destination | null;
  isFetching: boolean;
  toOriginal: JumpToOriginal;
  toNewest: () => void;
  /** Back to the reply that the member came from, or else to the newest message. */
  down: () => void;
}

/** A message can be centred only with this many on either side. Offline, it is enough to reach it. */
const NEIGHBOURS = 10;

function isHeld(page: MessagePage | undefined, seq: number, isOnline: boolean): boolean {
  const margin = isOnline ? NEIGHBOURS : 0;
  return page !== undefined && covers(page, seq - margin) && covers(page, seq + margin);
}

function explain(error: Error, { seq }: Destination): void {
  if (seq === null || !hasCode(error, 'no_answer')) return showError(error);
  showToast({ kind: 'problem', title: 'Connect to the internet to go to that message' });
}

export function useJumps(conversationId: string, reachedSeq: number): Jumps {
  const isOnline = useIsOnline();
  const [destination, setDestination] = useState<Destination | null>(null);
  /** The replies that were left by way of their quotes, the latest last. */
  const trail = useRef<number[]>([]);

  const { mutate: fetchThen, isPending: isFetching } = useMutation({
    mutationFn: ({ seq }: Destination) =>
      seq === null ? loadNewest(conversationId) : loadAround(conversationId, seq),
    onError: explain,
  });

  const jump = useCallback(
    (seq: number | null, trailAfter: number[]) => {
      function setOff(): void {
        trail.current = trailAfter;
        setDestination({ seq });
      }
      if (isHeld(roomOf(conversationId)?.page, seq ?? Infinity, isOnline)) setOff();
      else fetchThen({ seq }, { onSuccess: setOff });
    },
    [conversationId, isOnline, fetchThen],
  );

  // A reply that the member has scrolled back to by hand is no longer a place to return to.
  const reachedBefore = useRef(reachedSeq);
  useEffect(() => {
    const isGoingDown = reachedSeq > reachedBefore.current;
    if (isGoingDown) trail.current = trail.current.filter((seq) => seq > reachedSeq);
    reachedBefore.current = reachedSeq;
  }, [reachedSeq]);

  return {
    destination,
    isFetching,
    toOriginal: useCallback(
      (originalSeq, replySeq) => jump(originalSeq, replySeq ? [...trail.current, replySeq] : []),
      [jump],
    ),
    toNewest: () => jump(null, []),
    down() {
      const below = trail.current.filter((seq) => seq > reachedSeq);
      jump(below.at(-1) ?? null, below.slice(0, -1));
    },
  };
}
