import type { Route } from '@hereabouts/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { queryClient } from './queries';

const FRESH_MS = 30_000;

/** A tab stays mounted, so Query never notices by itself that the member has come back to it. */
export function useRefreshOnFocus({ path }: Route): void {
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: [path], type: 'active', predicate: (query) => query.isStaleByTime(FRESH_MS) },
        { cancelRefetch: false },
      );
    }, [path]),
  );
}
