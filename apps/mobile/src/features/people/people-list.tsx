import { PEOPLE_LIMITS, type Person } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { List } from '../../components/list';
import { Loaded } from '../../components/loaded';
import { LockedRows } from '../../components/locked-rows';
import { loadNextPage, NextPage } from '../../components/next-page';
import { space } from '../../core/theme';
import { uniqueBy } from '../../core/unique-by';
import { counted } from '../../core/words';
import { NoMatches, NoPosition } from './no-people';
import { PersonRow } from './person-row';
import { usePeople, usePeopleFilters } from './use-people';

function idOf({ id }: Person): string {
  return id;
}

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
    <Loaded query={query}>
      {({ pages }) => (
        <List
          // A new search starts at the top.
          key={JSON.stringify(filters)}
          aria-label="People nearby"
          // People move between two fetches, so one of them can turn up on both pages.
          data={uniqueBy(
            pages.flatMap(({ people }) => people),
            idOf,
          )}
          keyExtractor={idOf}
          renderItem={({ item }) => <PersonRow person={item} />}
          empty={needsLocation ? <NoPosition /> : <NoMatches />}
          ListFooterComponent={
            lockedCount > 0 ? <LockedPeople count={lockedCount} /> : <NextPage query={query} />
          }
          ListFooterComponentStyle={{ paddingTop: space.md }}
          onEndReachedThreshold={1}
          onEndReached={() => loadNextPage(query)}
          onRefresh={query.refetch}
        />
      )}
    </Loaded>
  );
}
