import { PEOPLE_LIMITS } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { useMe } from '../core/session/session-state';
import { VisitorList } from '../features/premium/visitor-list';

export function VisitorsScreen(): ReactNode {
  const subtitle = useMe().isPremium ? `The last ${PEOPLE_LIMITS.visitDays} days` : undefined;
  return (
    <Screen header={<Header title="Profile visitors" subtitle={subtitle} />}>
      <VisitorList />
    </Screen>
  );
}
