import type { EventView, PlanPeriod } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { SectionTitle } from '../../components/card';
import { EventRow } from '../../components/events/event-row';
import { PagedList } from '../../components/layout/paged-list';
import { EmptyState } from '../../components/states/empty-state';
import { openEvent } from '../../core/cache/events';
import { usePlans } from '../../core/cache/plans';
import { goToTab } from '../../core/routing/navigate';
import { describeStartClock } from '../../core/time/event-times';
import { useNow } from '../../core/time/use-now';
import { dotted } from '../../core/words';
import { planStateOf, toPlanRows } from './plan-rows';
import { describeWhere } from './words';

const EMPTY_STATES = {
  upcoming: {
    icon: 'calendar',
    title: 'Nothing planned yet',
    body: 'Events that you host, join or ask to join show up here.',
  },
  past: {
    icon: 'time',
    title: 'No past events yet',
    body: 'Once an event is over, you’ll find it and its chat here.',
  },
} as const;

function Plan({ event }: { event: EventView }): ReactNode {
  return (
    <EventRow
      category={event.category}
      title={event.title}
      caption={dotted(describeStartClock(event), event.placeName ?? describeWhere(event))}
      state={planStateOf(event)}
      onPress={() => openEvent(event)}
    />
  );
}

export function PlanList({ period }: { period: PlanPeriod }): ReactNode {
  const query = usePlans(period);
  const now = useNow();
  const findEvent = { label: 'Find an event', onPress: () => goToTab('Map') };

  return (
    <PagedList
      query={query}
      toRows={(pages) =>
        toPlanRows(
          pages.flatMap((page) => page.events),
          now,
        )
      }
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      empty={<EmptyState {...EMPTY_STATES[period]} action={findEvent} />}
      renderItem={({ item }) =>
        typeof item === 'string' ? <SectionTitle>{item}</SectionTitle> : <Plan event={item} />
      }
    />
  );
}
