import { api, type Message, type ServerPayload } from '@hereabouts/contract';
import { refresh } from '../../core/cache/queries';
import { useSession } from '../../core/session/session-state';
import { dropOriginalFromDraft } from './composer/drafts';
import { catchUpOn } from './history/loading';
import { lastSeqOf, withDeletion, withMessage } from './history/pages';
import { changeHistory, roomOf } from './history/rooms';
import { savedPage } from './history/saved-pages';
import { listMessage } from './list/conversations';
import { dropOriginalFromOutbox, removeFromOutbox } from './outbox/outbox';

/** Takes in a message from a live event or an ack. It may come twice, or out of order. */
export function receiveMessage(message: Message): void {
  const { conversationId } = message;
  const isOwn = message.senderId === useSession.getState().me?.id;
  const held = savedPage(conversationId) ?? roomOf(conversationId)?.page;
  const skipsNumber = held && !held.hasNewer && message.seq > lastSeqOf(held) + 1;

  changeHistory(conversationId, (page) => withMessage(page, message));
  listMessage(message, isOwn);
  if (isOwn) removeFromOutbox(message.clientId);

  // A skipped number is a hidden sender's message or a missed one. Only the server knows which.
  if (skipsNumber) void catchUpOn(conversationId);
}

export function receiveDeletion(deletion: ServerPayload<'message:deleted'>): void {
  const { conversationId, messageId, deletedAt } = deletion;
  changeHistory(conversationId, (page) => withDeletion(page, messageId, deletedAt));
  dropOriginalFromDraft(conversationId, messageId);
  dropOriginalFromOutbox(messageId);
  void refresh(api.getConversations);
}
