import { api } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { Header } from '../components/layout/header';
import { PagedList } from '../components/layout/paged-list';
import { Screen } from '../components/layout/screen';
import { EmptyState } from '../components/states/empty-state';
import { usePages } from '../core/cache/pages';
import { queryFor } from '../core/cache/queries';
import { BlockedRow } from '../features/safety/blocked-row';

export function BlockedScreen(): ReactNode {
  const query = usePages((offset) => queryFor(api.getBlocked, { query: { offset } }));

  return (
    <Screen header={<Header title="Blocked users" />}>
      <PagedList
        query={query}
        toRows={(pages) => pages.flatMap(({ blocked }) => blocked)}
        keyExtractor={({ member }) => member.id}
        renderItem={({ item }) => <BlockedRow key={item.member.id} {...item} />}
        empty={
          <EmptyState
            icon="ban"
            title="You haven’t blocked anyone"
            body="If someone bothers you, open the menu on their profile and choose Block."
          />
        }
      />
    </Screen>
  );
}
