import { PEOPLE_LIMITS } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { PagedList } from '../../components/layout/paged-list';
import { LockedRows } from '../../components/members/locked-rows';
import { space } from '../../core/theme';
import { counted } from '../../core/words';
import { NoMatches, NoPosition } from './no-people';
import { PersonRow } from './person-row';
import { usePeople, usePeopleFilters } from './use-people';

function LockedPeople({ count }: { count: number }): ReactNode {
  const more =
    count < PEOPLE_LIMITS.lockedCount
      ? counted(count, 'more person', 'more people')
      : `${count}+ more people`;
  return (
    <LockedRows
      title={`${more} nearby`}
      actionLabel="See everyone with Premium"
      benefit="people"
      rowCount={3}
    />
  );
}

export function PeopleList(): ReactNode {
  const filters = usePeopleFilters();
  const query = usePeople(filters);
  const { lockedCount = 0, needsLocation } = query.data?.pages[0] ?? {};

  return (
    <PagedList
      // A new search starts at the top.
      key={JSON.stringify(filters)}
      aria-label="People nearby"
      query={query}
      toRows={(pages) => pages.flatMap(({ people }) => people)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PersonRow person={item} />}
      empty={needsLocation ? <NoPosition /> : <NoMatches />}
      ListFooterComponent={lockedCount > 0 ? <LockedPeople count={lockedCount} /> : null}
      ListFooterComponentStyle={{ paddingTop: space.md }}
    />
  );
}
