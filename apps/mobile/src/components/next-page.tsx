import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { size, useTheme } from '../core/theme';
import { TextButton } from './button';

/** For a list's `onEndReached`. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}

/** The foot of a list that has more: a spinner, or a button for when the page did not come. */
export function NextPage({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { colors } = useTheme();
  if (!query.hasNextPage) return null;
  if (query.isFetching) {
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={colors.muted}
        style={{ height: size.touch }}
      />
    );
  }
  return <TextButton label="Show more" onPress={() => loadNextPage(query)} />;
}
