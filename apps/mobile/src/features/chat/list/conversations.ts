import { api, type Conversation, type Message } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { queryClient, queryFor, refresh } from '../../../core/cache/queries';
import { readUpTo, withLastMessage } from './conversation-changes';

export const conversationsQuery = queryFor(api.getConversations);
const { queryKey } = conversationsQuery;

export function listedConversation(conversationId: string): Conversation | undefined {
  return queryClient.getQueryData(queryKey)?.conversations.find(({ id }) => id === conversationId);
}

/** The list is changed in place, so that a message to 100 members does not cost 100 fetches. */
function changeList(change: (conversations: Conversation[]) => Conversation[]): void {
  // A fetch that is under way may predate the change, and would undo it.
  if (queryClient.isFetching({ queryKey }) > 0) void refresh(api.getConversations);
  queryClient.setQueryData(
    queryKey,
    (list) => list && { conversations: change(list.conversations) },
  );
}

export function listMessage(message: Message, isOwn: boolean): void {
  const listed = listedConversation(message.conversationId);
  const lastSeq = listed?.lastMessage?.seq ?? 0;
  if (message.seq === lastSeq) return;
  if (!listed || message.seq < lastSeq) return void refresh(api.getConversations);

  changeList((conversations) => [
    withLastMessage(listed, message, isOwn),
    ...conversations.filter(({ id }) => id !== listed.id),
  ]);
}

export function listAsRead(conversationId: string, seq: number): void {
  changeList((conversations) =>
    conversations.map((listed) => (listed.id === conversationId ? readUpTo(listed, seq) : listed)),
  );
}

/** The count of a chat that is left half read was only an estimate. */
export function recountUnread(conversationId: string): void {
  if (listedConversation(conversationId)?.unreadCount) void refresh(api.getConversations);
}

interface ConversationQuery {
  data: Conversation | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** A chat as the list has it. One that is not listed, like a new direct chat, is fetched. */
export function useConversation(id: string): ConversationQuery {
  const { data: listed } = useQuery({
    ...conversationsQuery,
    select: ({ conversations }) => conversations.find((conversation) => conversation.id === id),
  });
  const { data, error, refetch } = useQuery({
    ...queryFor(api.getConversation, { params: { id } }),
    enabled: !listed,
    staleTime: 0,
  });
  return listed ? { data: listed, error: null, refetch } : { data, error, refetch };
}
