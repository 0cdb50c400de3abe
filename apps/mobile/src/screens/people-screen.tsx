import type { ReactNode } from 'react';
import { TabScreen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { usePosition } from '../core/place/position';
import { space } from '../core/theme';
import { FilterBar } from '../features/people/filter-bar';
import { LocationOff } from '../features/people/no-people';
import { PeopleList } from '../features/people/people-list';
import { SleepReminder } from '../features/profile/sleep-reminder';

export function PeopleScreen(): ReactNode {
  const isLocationOff = usePosition(({ status }) =>
    ['unasked', 'denied', 'switched_off'].includes(status),
  );

  if (isLocationOff) {
    return (
      <TabScreen title="People">
        <Scroll>
          <LocationOff />
        </Scroll>
      </TabScreen>
    );
  }
  return (
    <TabScreen title="People">
      <FilterBar />
      <SleepReminder style={{ marginHorizontal: space.gutter, marginTop: space.xs }} />
      <PeopleList />
    </TabScreen>
  );
}
