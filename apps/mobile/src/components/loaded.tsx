import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { describeError, Failure } from '../core/failure';
import { goBack } from '../core/navigate';
import { useIsOnline } from '../core/online';
import { EmptyState } from './empty-state';
import { useBottomClearance } from './screen';
import { SkeletonRows } from './skeleton';

/** It scrolls, so that large text cannot push its button under the tab bar. */
function Problem(props: ComponentProps<typeof EmptyState>): ReactNode {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, however old. Without any, it shows why: loading, offline or an error. */
export function Loaded<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: Props<Data>): ReactNode {
  const { data, error, refetch } = query;
  const isOnline = useIsOnline();

  if (data !== undefined) return children(data);
  if (error instanceof Failure && !error.isPassing) {
    return (
      <Problem
        icon="eye-off"
        title="That can’t be shown"
        body={error.message}
        action={error.status === 404 ? { label: 'Go back', onPress: goBack } : undefined}
      />
    );
  }
  if (!isOnline) {
    return (
      <Problem
        icon="cloud-offline"
        title="You’re offline"
        body="This loads once you’re connected."
      />
    );
  }
  if (error) {
    return (
      <Problem
        icon="alert-circle"
        title="That didn’t load"
        body={describeError(error)}
        action={{ label: 'Retry', onPress: () => refetch() }}
      />
    );
  }
  return skeleton;
}
