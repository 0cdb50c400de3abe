import type { ReactNode } from 'react';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { useMe } from '../core/session/session-state';
import { useNow } from '../core/time/use-now';
import { BoostButton } from '../features/premium/boost-button';
import { boostStateAt } from '../features/premium/boost-state';
import { BoostStatus } from '../features/premium/boost-status';
import { SleepReminder } from '../features/profile/sleep-reminder';

export function BoostScreen(): ReactNode {
  const boost = boostStateAt(useMe(), useNow(1000));
  return (
    <Screen header={<Header title="Boost" />} footer={<BoostButton phase={boost.phase} />}>
      <Scroll>
        <SleepReminder />
        <BoostStatus boost={boost} />
      </Scroll>
    </Screen>
  );
}
