import { api } from '@hereabouts/contract';
import { useServerEvent } from '../../core/live';
import { refresh } from '../../core/queries';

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
