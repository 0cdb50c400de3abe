import type { ReactNode } from 'react';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { Loaded } from '../components/states/loaded';
import { useEvent } from '../core/cache/events';
import type { ScreenProps } from '../core/routing/routes';
import { GuestList } from '../features/joining/guest-list';

export function GuestsScreen({ route }: ScreenProps<'Guests'>): ReactNode {
  const query = useEvent(route.params.eventId);

  return (
    <Screen header={<Header title="Guests" subtitle={query.data?.title} />}>
      <Loaded query={query}>{(event) => <GuestList event={event} />}</Loaded>
    </Screen>
  );
}
