import type { ReactNode } from 'react';
import { describeError, Failure } from '../core/failure';
import { goBack } from '../core/navigate';
import { useIsOnline } from '../core/online';
import { EmptyState } from './empty-state';
import { SkeletonRows } from './skeleton';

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
      <EmptyState
        icon="eye-off"
        title="That can’t be shown"
        body={error.message}
        action={error.status === 404 ? { label: 'Go back', onPress: goBack } : undefined}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        title="You’re offline"
        body="This will load as soon as you’re connected again."
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-circle"
        title="That didn’t load"
        body={describeError(error)}
        action={{ label: 'Retry', onPress: () => refetch() }}
      />
    );
  }
  return skeleton;
}
