import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';
import { Scroll } from '../components/scroll';
import { useMe } from '../core/session-state';
import { useNow } from '../core/use-now';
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
