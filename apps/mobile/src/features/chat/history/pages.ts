import { CHAT_LIMITS, type Message, type MessagePage } from '@hereabouts/contract';

// A page is an unbroken stretch of a chat. Hidden senders leave gaps in its numbers.

/** Whether the page would hold the message numbered `seq`, if the member may see it. */
export function covers({ messages, hasOlder, hasNewer }: MessagePage, seq: number): boolean {
  const reachesBack = !hasOlder || messages.some((message) => message.seq <= seq);
  const reachesOn = !hasNewer || messages.some((message) => message.seq >= seq);
  return reachesBack && reachesOn;
}

export function firstSeqOf(page: MessagePage): number {
  return page.messages[0]?.seq ?? 1;
}

export function lastSeqOf(page: MessagePage): number {
  return page.messages.at(-1)?.seq ?? 0;
}

/** Joins pages that touch or overlap. A held message stays, so a late ack undoes no deletion. */
export function merge(held: MessagePage, added: MessagePage): MessagePage {
  const all = [...added.messages, ...held.messages];
  const bySeq = new Map(all.map((message) => [message.seq, message]));
  return {
    messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq),
    hasOlder: held.hasOlder && added.hasOlder,
    hasNewer: held.hasNewer && added.hasNewer,
  };
}

/** A message beyond the page's ends is left for paging to reach. */
export function withMessage(page: MessagePage, message: Message): MessagePage {
  if (!covers(page, message.seq)) return page;
  return merge(page, { messages: [message], hasOlder: true, hasNewer: true });
}

const NO_QUOTE = { replyTo: null, replyPreview: null };
const NO_CONTENT = { ...NO_QUOTE, replyToId: null, text: null, photoUrl: null, photoAspect: null };

export function withDeletion(page: MessagePage, messageId: string, deletedAt: string): MessagePage {
  const messages = page.messages.map((message) => {
    if (message.id === messageId) return { ...message, ...NO_CONTENT, deletedAt };
    return message.replyToId === messageId ? { ...message, ...NO_QUOTE } : message;
  });
  return { ...page, messages };
}

/** The page cut down to its last few messages. */
export function endOf(page: MessagePage): MessagePage {
  const messages = page.messages.slice(-CHAT_LIMITS.page.usual);
  return { ...page, messages, hasOlder: page.hasOlder || messages.length < page.messages.length };
}

/** Whether the page shows that the message numbered `seq` is deleted or hidden. */
export function hasLost(page: MessagePage, seq: number): boolean {
  const isThere = page.messages.some((message) => message.seq === seq && !message.deletedAt);
  return covers(page, seq) && !isThere;
}
