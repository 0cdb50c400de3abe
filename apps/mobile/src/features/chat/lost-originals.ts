import type { MessagePage } from '@hereabouts/contract';
import { dropOriginalFromDraft, useDrafts } from './composer/drafts';
import { hasLost } from './history/pages';
import { useRooms } from './history/rooms';
import { dropOriginalFromOutbox, useOutbox } from './outbox/outbox';
import type { Quote } from './quote';

function unsentQuotesIn(conversationId: string): Quote[] {
  const draft = useDrafts.getState()[conversationId];
  const { messages } = useOutbox.getState();
  const outgoing = messages.filter((message) => message.conversationId === conversationId);
  return [draft, ...outgoing].flatMap((reply) => reply?.quote ?? []);
}

function dropLostOriginals(conversationId: string, page: MessagePage): void {
  for (const { messageId, original } of unsentQuotesIn(conversationId)) {
    if (!original || !hasLost(page, original.seq)) continue;
    dropOriginalFromDraft(conversationId, messageId);
    dropOriginalFromOutbox(messageId);
  }
}

/**
 * Takes the words of a message that has gone out of the unsent replies to it. No live event tells
 * of a block, or of a deletion while the phone was offline. History does.
 */
export function watchForLostOriginals(): () => void {
  return useRooms.subscribe((rooms) => {
    for (const [id, { page }] of Object.entries(rooms)) if (page) dropLostOriginals(id, page);
  });
}
