import type { MessagePage, ReadMarker } from '@hereabouts/contract';
import { differenceInMinutes, startOfDay } from 'date-fns';
import { type AnyMessage, isSent, type Outgoing } from '../outbox/outgoing';

const GROUP_WITHIN_MINUTES = 5;

export interface BubbleRow {
  kind: 'bubble';
  /** The same before and after the ack, so a bubble only loses its clock. */
  key: string;
  message: AnyMessage;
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
  formerTopSeqs: number[];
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

function senderOf(message: AnyMessage, myId: string): string {
  return isSent(message) ? message.senderId : myId;
}

function keyOf(message: AnyMessage, myId: string): string {
  return `${senderOf(message, myId)}/${message.clientId}`;
}

function dayOf(message: AnyMessage | undefined): number {
  return message ? startOfDay(message.createdAt).getTime() : 0;
}

function areGrouped(
  earlier: AnyMessage | undefined,
  later: AnyMessage | undefined,
  { myId, firstUnreadSeq, formerTopSeqs }: Contents,
): boolean {
  if (!earlier || !later) return false;
  // A bubble that was on top keeps its name, since losing that line would move all below it.
  if (isSent(later) && [firstUnreadSeq, ...formerTopSeqs].includes(later.seq)) return false;
  return (
    senderOf(earlier, myId) === senderOf(later, myId) &&
    dayOf(earlier) === dayOf(later) &&
    differenceInMinutes(later.createdAt, earlier.createdAt) < GROUP_WITHIN_MINUTES
  );
}

function countReaders(message: AnyMessage | undefined, { myId, readMarkers }: Contents): number {
  if (!message || !isSent(message) || message.senderId !== myId || message.deletedAt) return 0;
  return readMarkers.filter(({ seq }) => seq >= message.seq).length;
}

function messagesOf({ page, outgoing, myId }: Contents): AnyMessage[] {
  if (page.hasNewer) return page.messages;
  // After a lost ack, a message is in the history and in the outbox at once.
  const sentKeys = new Set(page.messages.map((message) => keyOf(message, myId)));
  return [...page.messages, ...outgoing.filter((message) => !sentKeys.has(keyOf(message, myId)))];
}

export function buildRows(contents: Contents): Row[] {
  const { page, myId, firstUnreadSeq } = contents;
  const messages = messagesOf(contents);
  const rows: Row[] = [];
  // Whether the first message opens its day shows only once the older ones are here.
  let latestDay = page.hasOlder ? dayOf(messages[0]) : 0;

  for (const [index, message] of messages.entries()) {
    if (dayOf(message) > latestDay) {
      latestDay = dayOf(message);
      rows.push({ kind: 'day', key: String(latestDay), time: message.createdAt });
    }
    if (isSent(message) && message.seq === firstUnreadSeq)
      rows.push({ kind: 'unread', key: 'unread' });

    const next = messages[index + 1];
    const readers = countReaders(message, contents);
    rows.push({
      kind: 'bubble',
      key: keyOf(message, myId),
      message,
      startsGroup: !areGrouped(messages[index - 1], message, contents),
      endsGroup: !areGrouped(message, next, contents),
      // A run of messages with one count says it once, under the last.
      seenBy: readers === countReaders(next, contents) ? 0 : readers,
    });
  }
  return rows;
}
