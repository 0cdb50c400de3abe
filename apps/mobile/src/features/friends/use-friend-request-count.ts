import { api } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { queryFor } from '../../core/queries';

export function useFriendRequestCount(): number {
  return useQuery(queryFor(api.getFriendCounts)).data?.receivedCount ?? 0;
}
