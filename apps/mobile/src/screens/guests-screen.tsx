import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Loaded } from '../components/loaded';
import { Screen } from '../components/screen';
import { useEvent } from '../core/events';
import type { ScreenProps } from '../core/routes';
import { GuestList } from '../features/joining/guest-list';

export function GuestsScreen({ route }: ScreenProps<'Guests'>): ReactNode {
  const query = useEvent(route.params.eventId);

  return (
    <Screen header={<Header title="Guests" subtitle={query.data?.title} />}>
      <Loaded query={query}>{(event) => <GuestList event={event} />}</Loaded>
    </Screen>
  );
}
