import { api } from '@hereabouts/contract';
import { refresh } from '../../core/cache/queries';
import { useServerEvent } from '../../core/server/live';

export function refreshFriendships(): Promise<void> {
  return refresh(api.getFriends, api.getFriendRequests, api.getFriendCounts, api.getMember);
}

export function useFriendSync(): void {
  useServerEvent('friends:update', () => {
    void refreshFriendships();
    // An event names the friends who are going.
    void refresh(api.getEvent);
  });
}
