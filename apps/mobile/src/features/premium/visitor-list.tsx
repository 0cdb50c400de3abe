import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { PagedList } from '../../components/layout/paged-list';
import { LockedRows } from '../../components/members/locked-rows';
import { MemberRow } from '../../components/members/member-row';
import { EmptyState } from '../../components/states/empty-state';
import { goTo } from '../../core/routing/navigate';
import { useMe } from '../../core/session/session-state';
import { useNow } from '../../core/time/use-now';
import { counted, describeAgo } from '../../core/words';
import { useVisitors } from './use-visitors';

const UNLOCK_LABEL = 'See who with Premium';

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
    <PagedList
      query={query}
      toRows={(pages) => pages.flatMap(({ visitors }) => visitors)}
      keyExtractor={({ member, visitedAt }) => `${member.id} ${visitedAt}`}
      renderItem={({ item: { member, visitedAt } }) => (
        <Card tight>
          <MemberRow member={member} caption={`Visited ${describeAgo(visitedAt, now)}`} />
        </Card>
      )}
      empty={isPremium ? <NoVisitors /> : <VisitorsTeaser weekCount={weekCount} />}
    />
  );
}
