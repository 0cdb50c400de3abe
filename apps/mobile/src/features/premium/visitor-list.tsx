import type { Visit } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { List } from '../../components/list';
import { Loaded } from '../../components/loaded';
import { LockedRows } from '../../components/locked-rows';
import { MemberRow } from '../../components/member-row';
import { loadNextPage, NextPage } from '../../components/next-page';
import { goTo } from '../../core/navigate';
import { useMe } from '../../core/session-state';
import { uniqueBy } from '../../core/unique-by';
import { useNow } from '../../core/use-now';
import { counted, describeAgo } from '../../core/words';
import { useVisitors } from './use-visitors';

const UNLOCK_LABEL = 'See who with Premium';

function visitKey({ member, visitedAt }: Visit): string {
  return `${member.id} ${visitedAt}`;
}

function VisitorsTeaser({ weekCount }: { weekCount: number }): ReactNode {
  if (weekCount > 0) {
    const title = `${counted(weekCount, 'person', 'people')} visited this week`;
    return <LockedRows title={title} actionLabel={UNLOCK_LABEL} benefit="visitors" rowCount={5} />;
  }
  return (
    <EmptyState
      icon="eye"
      title="No visitors this week"
      body="When someone opens your profile, Premium shows you who it was."
      action={{ label: UNLOCK_LABEL, onPress: () => goTo('Paywall', { benefit: 'visitors' }) }}
    />
  );
}

function NoVisitors(): ReactNode {
  return (
    <EmptyState
      icon="eye"
      title="No visitors yet"
      body="A boost puts you in front of the people near you."
      action={{ label: 'Boost your profile', onPress: () => goTo('Boost') }}
    />
  );
}

export function VisitorList(): ReactNode {
  const query = useVisitors();
  const { isPremium } = useMe();
  const now = useNow();
  const weekCount = query.data?.pages[0]?.weekCount ?? 0;

  return (
    <Loaded query={query}>
      {({ pages }) => (
        <List
          // A new visit pushes the others down, so one of them can turn up on two pages.
          data={uniqueBy(
            pages.flatMap(({ visitors }) => visitors),
            visitKey,
          )}
          keyExtractor={visitKey}
          renderItem={({ item }) => (
            <Card tight>
              <MemberRow
                member={item.member}
                caption={`Visited ${describeAgo(item.visitedAt, now)}`}
              />
            </Card>
          )}
          empty={isPremium ? <NoVisitors /> : <VisitorsTeaser weekCount={weekCount} />}
          ListFooterComponent={<NextPage query={query} />}
          onEndReached={() => loadNextPage(query)}
          onRefresh={query.refetch}
        />
      )}
    </Loaded>
  );
}
