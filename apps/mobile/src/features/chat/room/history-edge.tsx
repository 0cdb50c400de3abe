import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TextButton } from '../../../components/button';
import { Text } from '../../../components/text';
import { useCatchUp } from '../../../core/server/live';
import { useIsOnline } from '../../../core/server/online';
import { size, useTheme } from '../../../core/theme';
import { loadMore, type Side } from '../history/paging';

interface Edge {
  side: Side;
  hasMore: boolean;
  hasFailed: boolean;
  load: () => void;
}

/** One end of the held history, from which more of it loads. */
export function useHistoryEdge(conversationId: string, side: Side, hasMore: boolean): Edge {
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => loadMore(conversationId, side),
    // The edge itself shows the failure.
    onError: () => undefined,
  });

  function load(): void {
    if (hasMore && !isPending) mutate();
  }
  useCatchUp(() => {
    if (isError) load();
  });

  return { side, hasMore, hasFailed: isError, load };
}

function EdgeState({ side, hasFailed, load }: Edge): ReactNode {
  const { colors } = useTheme();
  if (!useIsOnline()) {
    return (
      <Text variant="small" tone="muted" numberOfLines={1}>
        Connect to see {side} messages
      </Text>
    );
  }
  if (hasFailed) return <TextButton label={`Retry loading ${side} messages`} onPress={load} />;
  return <ActivityIndicator accessibilityLabel={`Loading ${side} messages`} color={colors.muted} />;
}

/** Its height never changes, because that would move what the member is reading. */
export function HistoryEdge({ edge }: { edge: Edge }): ReactNode {
  return <View style={styles.edge}>{edge.hasMore && <EdgeState {...edge} />}</View>;
}

const styles = StyleSheet.create({
  edge: { height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
