import type { ReactNode } from 'react';
import { EmptyState } from '../../components/states/empty-state';
import { locate, turnOnLocation } from '../../core/place/position';
import { goToTab } from '../../core/routing/navigate';
import { canWiden, WIDEST_FILTERS } from './filters';
import { usePeopleFilters } from './use-people';

export function LocationOff(): ReactNode {
  return (
    <EmptyState
      icon="location"
      title="Your location is off"
      body="It’s how we find who is near you. Others only ever see a rough distance."
      action={{ label: 'Turn on location', onPress: turnOnLocation }}
    />
  );
}

export function NoPosition(): ReactNode {
  return (
    <EmptyState
      icon="locate"
      title="We can’t tell where you are yet"
      body="People shows up as soon as your phone finds its position."
      action={{ label: 'Retry', onPress: locate }}
    />
  );
}

export function NoMatches(): ReactNode {
  if (usePeopleFilters(canWiden)) {
    return (
      <EmptyState
        icon="people"
        title="No one matches right now"
        body="Try a longer distance or fewer filters."
        action={{
          label: 'Widen the search',
          onPress: () => usePeopleFilters.setState(WIDEST_FILTERS),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="people"
      title="It’s quiet around here"
      body="No one nearby has been active in the last day. An event is a good way to meet people."
      action={{ label: 'Find an event', onPress: () => goToTab('Map') }}
    />
  );
}
