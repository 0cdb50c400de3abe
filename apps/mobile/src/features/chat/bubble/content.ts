import type { Member } from '@hereabouts/contract';
import { type AnyMessage, isSent } from '../outbox/outgoing';
import { type Quote, quoteIn } from '../quote';
import { DELETED, describeSentClock, excerptOf, nameOf, UNAVAILABLE } from '../words';

/** What a bubble shows, whether its message is sent or not. */
export interface BubbleContent {
  /** Null on one's own messages. */
  author: Member | null;
  text: string | null;
  hasPhoto: boolean;
  quote: Quote | null;
  status: 'waiting' | 'failed' | 'sent' | 'deleted';
  clock: string;
}

export function contentOf(message: AnyMessage, myId: string): BubbleContent {
  const shared = { text: message.text, clock: describeSentClock(message.createdAt) };
  if (!isSent(message)) {
    const status = message.problem ? 'failed' : 'waiting';
    return { ...shared, status, author: null, hasPhoto: !!message.photo, quote: message.quote };
  }
  return {
    ...shared,
    status: message.deletedAt ? 'deleted' : 'sent',
    author: message.senderId === myId ? null : message.sender,
    hasPhoto: !!message.photoUrl,
    quote: quoteIn(message),
  };
}

export function describeQuote({ original }: Quote, myId: string): string {
  return original ? `${nameOf(original.sender, myId)}: ${excerptOf(original.text)}` : UNAVAILABLE;
}

/** What a screen reader says of a bubble. */
export function describeBubble(content: BubbleContent, myId: string): string {
  const { author, text, hasPhoto, quote, status, clock } = content;
  const ending = { waiting: 'Waiting to send', failed: 'Not sent', deleted: DELETED, sent: clock };
  return [
    author?.displayName ?? 'You',
    quote && `Replying to ${describeQuote(quote, myId)}`,
    hasPhoto && 'Photo',
    text,
    ending[status],
  ]
    .filter(Boolean)
    .join('. ');
}
