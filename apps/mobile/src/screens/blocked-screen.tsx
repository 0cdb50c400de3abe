import { api } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState } from '../components/empty-state';
import { Header } from '../components/header';
import { List } from '../components/list';
import { Loaded } from '../components/loaded';
import { Screen } from '../components/screen';
import { queryFor } from '../core/queries';
import { BlockedRow } from '../features/safety/blocked-row';

export function BlockedScreen(): ReactNode {
  const query = useQuery(queryFor(api.listBlocked));

  return (
    <Screen header={<Header title="Blocked users" />}>
      <Loaded query={query}>
        {({ blocked }) => (
          <List
            data={blocked}
            keyExtractor={({ member }) => member.id}
            renderItem={({ item }) => <BlockedRow key={item.member.id} {...item} />}
            onRefresh={query.refetch}
            empty={
              <EmptyState
                icon="ban"
                title="You haven’t blocked anyone"
                body="If someone bothers you, open the menu on their profile and choose Block."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
