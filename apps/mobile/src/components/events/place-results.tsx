import { api, isBlank, type Place, type Point, snapToGrid, toNear } from '@hereabouts/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queryFor } from '../../core/cache/queries';
import { useIsOnline } from '../../core/server/online';
import { useSettled } from '../../core/use-settled';
import { describeRegion } from '../../core/words';
import type { IconName } from '../icon';
import { Row } from '../row';
import { EmptyState } from '../states/empty-state';
import { Loaded } from '../states/loaded';

const PLACE_ICONS: Record<Place['kind'], IconName> = {
  city: 'business',
  neighbourhood: 'map',
  park: 'leaf',
  station: 'train',
  venue: 'location',
};

interface Props {
  text: string;
  /** Places near this point come first. */
  near: Point;
  onChoose: (place: Place) => void;
}

function Matches({ text, near, onChoose }: Props): ReactNode {
  // `near` may be where the member stands, which has no place in an address that gets logged.
  const query = { q: useSettled(text), near: toNear(snapToGrid(near)) };
  const search = useQuery({
    ...queryFor(api.searchPlaces, { query }),
    // Offline, the last matches would stand in for new ones that never come.
    placeholderData: useIsOnline() ? keepPreviousData : undefined,
  });

  if (search.data?.places.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No place by that name"
        body="Search for the city, then slide the map to the spot."
      />
    );
  }
  return (
    <Loaded query={search} skeleton={null}>
      {({ places }) =>
        places.map((place) => (
          <Row
            key={place.id}
            icon={PLACE_ICONS[place.kind]}
            title={place.name}
            caption={describeRegion(place)}
            onPress={() => onChoose(place)}
          />
        ))
      }
    </Loaded>
  );
}

/** The rows of cities and places that match `text`. Whatever holds them scrolls and sets their gap. */
export function PlaceResults(props: Props): ReactNode {
  return isBlank(props.text) ? null : <Matches {...props} />;
}
