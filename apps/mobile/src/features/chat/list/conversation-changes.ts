import type { Conversation, Message } from '@hereabouts/contract';

/** For a message that is newer than the conversation's last. */
export function withLastMessage(
  conversation: Conversation,
  message: Message,
  isOwn: boolean,
): Conversation {
  const { id, seq, sender, text, photoUrl, deletedAt } = message;
  const isUnread = !isOwn && seq > conversation.lastReadSeq;
  return {
    ...conversation,
    lastMessage: { id, seq, sender, text, photoUrl, deletedAt },
    lastMessageAt: message.createdAt,
    unreadCount: conversation.unreadCount + (isUnread ? 1 : 0),
  };
}

/** No more can be unread than there are numbers left. Only the server knows if it is fewer. */
export function readUpTo(conversation: Conversation, seq: number): Conversation {
  const lastReadSeq = Math.max(conversation.lastReadSeq, seq);
  const numbersLeft = Math.max(0, (conversation.lastMessage?.seq ?? 0) - lastReadSeq);
  return {
    ...conversation,
    lastReadSeq,
    unreadCount: Math.min(conversation.unreadCount, numbersLeft),
  };
}
