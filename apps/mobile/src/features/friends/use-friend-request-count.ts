import { api } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { queryFor } from '../../core/cache/queries';

export function useFriendRequestCount(): number {
  return useQuery(queryFor(api.getFriendCounts)).data?.receivedCount ?? 0;
}
