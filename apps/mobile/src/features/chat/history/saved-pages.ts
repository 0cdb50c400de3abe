import { api, type MessagePage } from '@hereabouts/contract';
import { queryClient } from '../../../core/cache/queries';
import { endOf } from './pages';

// The newest page of each recently used chat lives in the query cache, which is saved and bounded.

/** Each is fetched again at every catch-up, so that it loses what was deleted or hidden meanwhile. */
const MAX_SAVED_CHATS = 10;
const { path } = api.getMessages;

queryClient.setQueryDefaults([path], { meta: { saved: true } });

/** The least recently changed comes first. */
export function savedChatIds(): string[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [path] })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .map(({ queryKey }) => String(queryKey[1]));
}

export function savedPage(conversationId: string): MessagePage | undefined {
  return queryClient.getQueryData([path, conversationId]);
}

export function dropSavedPage(conversationId: string): void {
  queryClient.removeQueries({ queryKey: [path, conversationId] });
}

export function savePage(conversationId: string, page: MessagePage): void {
  queryClient.setQueryData([path, conversationId], endOf(page));
  savedChatIds().slice(0, -MAX_SAVED_CHATS).forEach(dropSavedPage);
}
