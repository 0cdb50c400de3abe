import { api, type MessagePage } from '@hereabouts/contract';
import { call } from '../../../core/server/http';
import { useSession } from '../../../core/session/session-state';
import { listedConversation } from '../list/conversations';
import { covers } from './pages';
import { fetchAround, fetchPage } from './paging';
import { type Room, UNLOADED } from './rooms';
import { savedPage } from './saved-pages';

/** A room that opens at the first unread message of the page, or else at its end. */
export function roomAt(page: MessagePage, lastReadSeq = Infinity): Room {
  const myId = useSession.getState().me?.id;
  const firstUnread = page.messages.find(
    ({ seq, senderId, deletedAt }) => seq > lastReadSeq && senderId !== myId && !deletedAt,
  );
  const firstUnreadSeq = firstUnread?.seq ?? null;
  return {
    ...UNLOADED,
    page,
    firstUnreadSeq,
    anchorSeq: firstUnreadSeq,
    isFollowing: !firstUnread,
  };
}

export function savedRoom(id: string): Room {
  const page = savedPage(id);
  return page ? roomAt(page, listedConversation(id)?.lastReadSeq) : UNLOADED;
}

/** Whether the saved page holds the first unread message, and so the place at which to open. */
export function isFirstUnreadSaved(id: string): boolean {
  const { page, firstUnreadSeq } = savedRoom(id);
  const lastReadSeq = listedConversation(id)?.lastReadSeq ?? 0;
  return page !== undefined && firstUnreadSeq !== null && covers(page, lastReadSeq + 1);
}

export async function fetchRoom(id: string): Promise<Room> {
  const conversation = await call(api.getConversation, { params: { id } });
  const hasUnread = conversation.unreadCount > 0;
  const page = await (hasUnread ? fetchAround(id, conversation.lastReadSeq) : fetchPage(id));
  return roomAt(page, conversation.lastReadSeq);
}
