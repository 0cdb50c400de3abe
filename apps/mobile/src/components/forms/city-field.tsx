import { api, type City, isBlank } from '@hereabouts/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { queryFor } from '../../core/cache/queries';
import { useIsOnline } from '../../core/server/online';
import { useSettled } from '../../core/use-settled';
import { describeRegion } from '../../core/words';
import { Card } from '../card';
import { SearchSheet } from '../overlays/search-sheet';
import { Row } from '../row';
import { EmptyState } from '../states/empty-state';
import { Loaded } from '../states/loaded';

function CityMatches({
  text,
  onChoose,
}: {
  text: string;
  onChoose: (city: City) => void;
}): ReactNode {
  const search = useQuery({
    ...queryFor(api.searchCities, { query: { q: useSettled(text) } }),
    placeholderData: useIsOnline() ? keepPreviousData : undefined,
  });

  if (search.data?.cities.length === 0) {
    return (
      <EmptyState icon="search" title="No city by that name" body="Try a larger one nearby." />
    );
  }
  return (
    <Loaded query={search} skeleton={null}>
      {({ cities }) =>
        cities.map((city) => (
          <Row
            key={city.id}
            icon="business"
            title={city.name}
            caption={describeRegion(city)}
            onPress={() => onChoose(city)}
          />
        ))
      }
    </Loaded>
  );
}

interface Props {
  value: City | null;
  onChange: (city: City) => void;
}

export function CityField({ value, onChange }: Props): ReactNode {
  const [isSearching, setIsSearching] = useState(false);

  function choose(city: City): void {
    setIsSearching(false);
    onChange(city);
  }

  return (
    <Card>
      <Row
        icon="business"
        title={value?.name ?? 'Search for your city'}
        caption={value ? describeRegion(value) : 'For when location is off'}
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <SearchSheet title="Your city" label="Search cities" onClose={() => setIsSearching(false)}>
          {(text) => !isBlank(text) && <CityMatches text={text} onChoose={choose} />}
        </SearchSheet>
      )}
    </Card>
  );
}
