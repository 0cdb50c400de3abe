import { useQuery } from '@tanstack/react-query';
import { conversationsQuery } from './list/conversations';

/** How many chats hold something unread. */
export function useUnreadChatCount(): number {
  const { data = 0 } = useQuery({
    ...conversationsQuery,
    select: ({ conversations }) =>
      conversations.filter(({ unreadCount }) => unreadCount > 0).length,
  });
  return data;
}
