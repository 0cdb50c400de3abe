import type { ReactNode } from 'react';
import { List } from '../../components/layout/list';
import { EmptyState } from '../../components/states/empty-state';
import { Loaded } from '../../components/states/loaded';
import { useSelfies } from './queues';
import { SelfieCard } from './selfie-card';

export function SelfieQueue(): ReactNode {
  const query = useSelfies();
  return (
    <Loaded query={query}>
      {({ requests }) => (
        <List
          data={requests}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SelfieCard key={item.id} request={item} />}
          onRefresh={query.refetch}
          empty={
            <EmptyState
              icon="camera"
              title="No selfies are waiting"
              body="Pull down to check again."
            />
          }
        />
      )}
    </Loaded>
  );
}
