import type { ReactNode } from 'react';
import { List } from '../../components/layout/list';
import { EmptyState } from '../../components/states/empty-state';
import { Loaded } from '../../components/states/loaded';
import { CaseCard } from './case-card';
import { useCases } from './queues';

export function CaseQueue(): ReactNode {
  const query = useCases();
  return (
    <Loaded query={query}>
      {({ cases }) => (
        <List
          data={cases}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CaseCard key={item.id} reportCase={item} />}
          onRefresh={query.refetch}
          empty={
            <EmptyState
              icon="shield-checkmark"
              title="No reports are waiting"
              body="Pull down to check again. Your own cases go to other moderators."
            />
          }
        />
      )}
    </Loaded>
  );
}
