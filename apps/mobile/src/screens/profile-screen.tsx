import type { ReactNode } from 'react';
import { Card } from '../components/card';
import { TabScreen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { FriendsRow } from '../features/friends/friends-row';
import { BoostRow, PremiumRow, VisitorsRow } from '../features/premium/premium-rows';
import { AccountRows } from '../features/profile/account-rows';
import { ProfileSummary } from '../features/profile/profile-summary';
import { SleepReminder } from '../features/profile/sleep-reminder';

export function ProfileScreen(): ReactNode {
  return (
    <TabScreen>
      <Scroll>
        <SleepReminder />
        <ProfileSummary />
        <Card>
          <FriendsRow />
          <VisitorsRow />
          <BoostRow />
          <PremiumRow />
        </Card>
        <Card>
          <AccountRows />
        </Card>
      </Scroll>
    </TabScreen>
  );
}
