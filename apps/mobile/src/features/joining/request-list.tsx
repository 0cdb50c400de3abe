import { api, type EventView } from '@hereabouts/contract';
import { type ReactNode, useState } from 'react';
import { PagedList } from '../../components/layout/paged-list';
import { EmptyState } from '../../components/states/empty-state';
import { useEventUpdates } from '../../core/cache/events';
import { usePages } from '../../core/cache/pages';
import { queryFor, refresh } from '../../core/cache/queries';
import { useNow } from '../../core/time/use-now';
import { CapacityCard } from './capacity-card';
import { RequestCard } from './request-card';
import { type RequestRow, toRequestRows } from './request-rows';

interface Props {
  event: EventView;
  onShare: () => void;
}

function NoRequests({ event, onShare }: Props): ReactNode {
  if (event.status !== 'scheduled') {
    return <EmptyState icon="flag" title="This event takes no more requests" />;
  }
  return (
    <EmptyState
      icon="hand-left"
      title="No one is waiting"
      body={
        event.visibility === 'private'
          ? 'Requests show up here the moment someone asks to join.'
          : 'This event is public, so people join without asking.'
      }
      action={{ label: 'Share event', onPress: onShare }}
    />
  );
}

export function RequestList({ event, onShare }: Props): ReactNode {
  const { id } = event;
  const now = useNow();
  const [answered, setAnswered] = useState<RequestRow[]>([]);
  const query = usePages((offset) =>
    queryFor(api.getJoinRequests, { params: { id }, query: { offset } }),
  );
  useEventUpdates((eventIds) => eventIds.includes(id) && refresh(api.getJoinRequests));

  return (
    <PagedList
      query={query}
      toRows={(pages) =>
        toRequestRows(
          pages.flatMap((page) => page.requests),
          answered,
        )
      }
      keyExtractor={({ member }) => member.id}
      ListHeaderComponent={<CapacityCard event={event} />}
      empty={<NoRequests event={event} onShare={onShare} />}
      renderItem={({ item }) => (
        <RequestCard
          event={event}
          request={item}
          now={now}
          onAnswered={(answer) => setAnswered((rows) => [...rows, { ...item, answer }])}
        />
      )}
    />
  );
}
