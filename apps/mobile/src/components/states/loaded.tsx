import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { goBack } from '../../core/routing/navigate';
import { describeError, Failure } from '../../core/server/failure';
import { useIsOnline } from '../../core/server/online';
import { useBottomClearance } from '../layout/screen';
import { EmptyState } from './empty-state';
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

interface NotLoadedProps {
  query: { error: Error | null; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** Shows why a query has no data: loading, offline or an error. */
export function NotLoaded({ query, skeleton = <SkeletonRows /> }: NotLoadedProps): ReactNode {
  const { error, refetch } = query;
  const isOnline = useIsOnline();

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

interface LoadedProps<Data> extends NotLoadedProps {
  query: NotLoadedProps['query'] & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, however old, or else why there is none. */
export function Loaded<Data>({ query, skeleton, children }: LoadedProps<Data>): ReactNode {
  if (query.data === undefined) return <NotLoaded query={query} skeleton={skeleton} />;
  return children(query.data);
}
