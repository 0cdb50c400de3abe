import type { ReactNode } from 'react';
import { Card } from '../components/card';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { Row, SwitchRow } from '../components/row';
import { SettingEffects } from '../features/profile/setting-effects';
import { useSetting } from '../features/profile/use-setting';

export function PrivacyScreen(): ReactNode {
  const hideDistance = useSetting('hideDistance');
  const sleepMode = useSetting('sleepMode');

  return (
    <Screen header={<Header title="Privacy" />}>
      <Scroll>
        <Card>
          <SwitchRow icon="navigate" title="Hide my distance" {...hideDistance} />
          <SettingEffects
            does="Others see “Nearby” in place of how far away you are."
            but="You still show in People. Your place in the list and the distance filter can give a rough idea of how near you are."
          />
        </Card>
        <Card>
          <SwitchRow icon="moon" title="Sleep mode" {...sleepMode} />
          <SettingEffects
            does="You leave People, and push notifications stop, except for your events that start within the hour. With Premium, your profile visits aren’t recorded."
            but="You can still browse, and you still show in your events and chats."
          />
        </Card>
        <Card>
          <Row
            icon="lock-closed"
            title="Never your exact spot"
            caption="Your position is rounded to about 500 metres, and never shown on a map."
          />
        </Card>
      </Scroll>
    </Screen>
  );
}
