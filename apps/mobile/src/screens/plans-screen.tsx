import type { PlanPeriod } from '@hereabouts/contract';
import { type ReactNode, useState } from 'react';
import { Chip, ChipStrip } from '../components/chip';
import { IconButton } from '../components/icon-button';
import { TabScreen } from '../components/screen';
import { goTo } from '../core/navigate';
import { useIsOnline } from '../core/online';
import { PlanList } from '../features/joining/plan-list';

const PERIODS = [
  { period: 'upcoming', label: 'Upcoming' },
  { period: 'past', label: 'Past' },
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
      <ChipStrip>
        {PERIODS.map(({ period, label }) => (
          <Chip
            key={period}
            role="radio"
            label={label}
            selected={period === shown}
            onPress={() => setShown(period)}
          />
        ))}
      </ChipStrip>
      <PlanList key={shown} period={shown} />
    </TabScreen>
  );
}
