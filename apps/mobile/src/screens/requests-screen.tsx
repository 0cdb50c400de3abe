import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Loaded } from '../components/loaded';
import { Screen } from '../components/screen';
import { useEvent } from '../core/events';
import type { ScreenProps } from '../core/routes';
import { shareEvent } from '../features/event-detail/share';
import { RequestList } from '../features/joining/request-list';

export function RequestsScreen({ route }: ScreenProps<'Requests'>): ReactNode {
  const query = useEvent(route.params.eventId);

  return (
    <Screen header={<Header title="Requests" subtitle={query.data?.title} />}>
      <Loaded query={query}>
        {(event) => <RequestList event={event} onShare={() => shareEvent(event)} />}
      </Loaded>
    </Screen>
  );
}
