import type { EventView } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { EmptyState } from '../components/states/empty-state';
import { Loaded } from '../components/states/loaded';
import { useEvent } from '../core/cache/events';
import { goBack } from '../core/routing/navigate';
import type { ScreenProps } from '../core/routing/routes';
import { EditEventForm } from '../features/events/edit-event-form';

function NoLongerEditable({ status }: EventView): ReactNode {
  return (
    <EmptyState
      icon="calendar-clear"
      title={status === 'ended' ? 'This event has ended' : 'This event was cancelled'}
      body="It can’t be changed any more."
      action={{ label: 'Back to the event', onPress: goBack }}
    />
  );
}

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactNode {
  const query = useEvent(route.params.eventId);
  const header = <Header title="Edit event" />;

  if (query.data?.status === 'scheduled')
    return <EditEventForm event={query.data} header={header} />;
  return (
    <Screen header={header}>
      <Loaded query={query}>{(event) => <NoLongerEditable {...event} />}</Loaded>
    </Screen>
  );
}
