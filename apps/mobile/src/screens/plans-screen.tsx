import type { PlanPeriod } from '@hereabouts/contract';
import { type ReactNode, useState } from 'react';
import { ChipTabs } from '../components/chip-tabs';
import { IconButton } from '../components/icon-button';
import { TabScreen } from '../components/layout/screen';
import { goTo } from '../core/routing/navigate';
import { useIsOnline } from '../core/server/online';
import { PlanList } from '../features/joining/plan-list';

const PERIODS = [
  { name: 'upcoming', label: 'Upcoming' },
  { name: 'past', label: 'Past' },
] as const;

export function PlansScreen(): ReactNode {
  const [shown, setShown] = useState<PlanPeriod>('upcoming');
  const isOnline = useIsOnline();

  return (
    <TabScreen
      title="Plans"
      action={
        <IconButton
          kind="outlined"
          icon="add"
          label="Host an event"
          disabled={!isOnline}
          onPress={() => goTo('CreateEvent')}
        />
      }
    >
      <ChipTabs tabs={PERIODS} shown={shown} onShow={setShown} />
      <PlanList key={shown} period={shown} />
    </TabScreen>
  );
}
