import type { ReactNode } from 'react';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { Loaded } from '../components/states/loaded';
import { useEvent } from '../core/cache/events';
import type { ScreenProps } from '../core/routing/routes';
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
