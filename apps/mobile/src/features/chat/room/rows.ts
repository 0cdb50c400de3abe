import type { Message, MessagePage, ReadMarker } from '@hereabouts/contract';
import { differenceInMinutes, isSameDay, startOfDay } from 'date-fns';
import { isSent, type Outgoing } from '../outbox/outgoing';

const GROUP_WITHIN_MINUTES = 5;

export interface BubbleRow {
  kind: 'bubble';
  /** The same before and after the ack, so a bubble only loses its clock. */
  key: string;
  message: Message | Outgoing;
  startsGroup: boolean;
  endsGroup: boolean;
  /** 0 where nothing is to be shown. */
  seenBy: number;
}

export type Row =
  BubbleRow | { kind: 'day'; key: string; time: string } | { kind: 'unread'; key: string };

interface Contents {
  page: MessagePage;
  outgoing: Outgoing[];
  myId: string;
  firstUnreadSeq: number | null;
  readMarkers: ReadMarker[];
}

export function seqOf(row: Row | undefined): number | null {
  return row?.kind === 'bubble' && isSent(row.message) ? row.message.seq : null;
}

/** The row of the message numbered `seq`, or of the next one if that is hidden. */
export function indexOfSeq(rows: Row[], seq: number): number {
  const index = rows.findIndex((row) => (seqOf(row) ?? 0) >= seq);
  return index === -1 ? rows.length - 1 : index;
}

export function buildRows({ page, outgoing, myId, firstUnreadSeq, readMarkers }: Contents): Row[] {
  const senderOf = (message: Message | Outgoing): string =>
    isSent(message) ? message.senderId : myId;
  const keyOf = (message: Message | Outgoing): string => `${senderOf(message)}/${message.clientId}`;
  const isFirstUnread = (message: Message | Outgoing): boolean =>
    isSent(message) && message.seq === firstUnreadSeq;

  function areGrouped(earlier?: Message | Outgoing, later?: Message | Outgoing): boolean {
    if (!earlier || !later || isFirstUnread(later)) return false;
    return (
      senderOf(earlier) === senderOf(later) &&
      isSameDay(earlier.createdAt, later.createdAt) &&
      differenceInMinutes(later.createdAt, earlier.createdAt) < GROUP_WITHIN_MINUTES
    );
  }

  function countReaders(message?: Message | Outgoing): number {
    if (!message || !isSent(message) || message.senderId !== myId || message.deletedAt) return 0;
    return readMarkers.filter(({ seq }) => seq >= message.seq).length;
  }

  // After a lost ack, a message is in the history and in the outbox at once.
  const sentKeys = new Set(page.messages.map(keyOf));
  const unsent = page.hasNewer ? [] : outgoing.filter((message) => !sentKeys.has(keyOf(message)));
  const messages = [...page.messages, ...unsent];

  const rows: Row[] = [];
  // Whether the first message opens its day shows only once the older ones are here.
  let latestDay = page.hasOlder ? dayOf(messages[0]) : 0;

  messages.forEach((message, index) => {
    if (dayOf(message) > latestDay) {
      latestDay = dayOf(message);
      rows.push({ kind: 'day', key: String(latestDay), time: message.createdAt });
    }
    if (isFirstUnread(message)) rows.push({ kind: 'unread', key: 'unread' });

    const next = messages[index + 1];
    const readers = countReaders(message);
    rows.push({
      kind: 'bubble',
      key: keyOf(message),
      message,
      startsGroup: !areGrouped(messages[index - 1], message),
      endsGroup: !areGrouped(message, next),
      // A run of messages with one count says it once, under the last.
      seenBy: readers === countReaders(next) ? 0 : readers,
    });
  });
  return rows;
}

function dayOf(message: Message | Outgoing | undefined): number {
  return message ? startOfDay(message.createdAt).getTime() : 0;
}
