import type { Message } from '@hereabouts/contract';
import type { Quote } from '../quote';

export interface UnsentPhoto {
  /** As `keptPhotos` knows it. */
  name: string;
  aspect: number;
}

/** A message that the server has not acked. It is stored: a change needs a new outbox `version`. */
export interface Outgoing {
  clientId: string;
  conversationId: string;
  text: string | null;
  photo: UnsentPhoto | null;
  /** Set once the photo is uploaded. */
  photoUrl: string | null;
  quote: Quote | null;
  createdAt: string;
  /** Why it has left the queue. Null while it waits its turn. */
  problem: { message: string; canRetry: boolean } | null;
}

export type AnyMessage = Message | Outgoing;

export function isSent(message: AnyMessage): message is Message {
  return 'seq' in message;
}
