import { api, FRIEND_LIMITS } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Text } from '../../components/text';
import { queryFor } from '../../core/cache/queries';

/** Draws nothing for a premium member. */
export function RequestsLeft(): ReactNode {
  const left = useQuery(queryFor(api.getFriendCounts)).data?.requestsLeft ?? null;
  if (left === null) return null;
  return (
    <Text variant="small" tone="muted" centered>
      {left} of {FRIEND_LIMITS.freeRequests} free requests left this week
    </Text>
  );
}
