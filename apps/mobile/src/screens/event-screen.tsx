import type { EventView } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import type { Refresh } from '../components/layout/scroll';
import { showMenu } from '../components/overlays/prompts';
import { NotLoaded } from '../components/states/loaded';
import { Text } from '../components/text';
import { useEvent } from '../core/cache/events';
import { goTo } from '../core/routing/navigate';
import type { ScreenProps } from '../core/routing/routes';
import { EventFacts } from '../features/event-detail/event-facts';
import { EventPage } from '../features/event-detail/event-page';
import { EventSkeleton } from '../features/event-detail/event-skeleton';
import { useCancelEvent } from '../features/events/use-cancel-event';
import { ActionBar } from '../features/joining/action-bar';
import { Attendance } from '../features/joining/attendance';
import { openReport } from '../features/safety/report';

function showMore({ id: eventId, host, isHost, detailsHidden }: EventView): void {
  void showMenu([
    !detailsHidden && {
      icon: 'people',
      title: 'Guest list',
      run: () => goTo('Guests', { eventId }),
    },
    !isHost && {
      icon: 'flag',
      title: 'Report event',
      danger: true,
      run: () => openReport({ targetType: 'event', targetId: eventId, author: host }),
    },
  ]);
}

function EventDetail({ event, onRefresh }: { event: EventView; onRefresh: Refresh }): ReactNode {
  const cancel = useCancelEvent(event);

  return (
    <Screen footer={<ActionBar event={event} onCancel={cancel} />}>
      <EventPage event={event} onRefresh={onRefresh} onMore={() => showMore(event)}>
        <EventFacts event={event} />
        <Attendance event={event} />
        {!!event.description && (
          <Text tone="muted" selectable>
            {event.description}
          </Text>
        )}
      </EventPage>
    </Screen>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>): ReactNode {
  const query = useEvent(route.params.eventId);
  if (query.data) return <EventDetail event={query.data} onRefresh={query.refetch} />;

  return (
    <Screen header={<Header title="Event" />}>
      <NotLoaded query={query} skeleton={<EventSkeleton />} />
    </Screen>
  );
}
