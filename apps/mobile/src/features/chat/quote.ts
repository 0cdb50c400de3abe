import type { Member, Message } from '@hereabouts/contract';

interface Original {
  seq: number;
  sender: Member;
  text: string | null;
  photoUrl: string | null;
}

/** What a reply answers, whether the reply is a draft, on its way or sent. */
export interface Quote {
  messageId: string;
  /** Null once it is deleted, or hidden from this member. */
  original: Original | null;
}

export function quoteOf({ id, seq, sender, text, photoUrl }: Message): Quote {
  return { messageId: id, original: { seq, sender, text, photoUrl } };
}

export function quoteIn({ replyToId, replyTo, replyPreview }: Message): Quote | null {
  if (!replyToId) return null;
  return { messageId: replyToId, original: replyTo && { ...replyTo, text: replyPreview } };
}

/** A draft or unsent message that no longer holds the words of a message that has gone. */
export function withoutOriginal<Reply extends { quote: Quote | null }>(
  reply: Reply,
  messageId: string,
): Reply {
  if (reply.quote?.messageId !== messageId) return reply;
  return { ...reply, quote: { messageId, original: null } };
}
