import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, SectionTitle } from '../components/card';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { confirm } from '../components/overlays/prompts';
import { openPage } from '../components/page-link';
import { Row, SwitchRow } from '../components/row';
import { goTo } from '../core/routing/navigate';
import { signOut } from '../core/session/session';
import { useMe } from '../core/session/session-state';
import { ThemePicker } from '../features/profile/theme-picker';
import { useSetting } from '../features/profile/use-setting';

async function confirmSignOut(): Promise<void> {
  const isSure = await confirm({
    title: 'Sign out?',
    body: 'Drafts and unsent messages are removed from this phone.',
    confirmLabel: 'Sign out',
  });
  if (isSure) await signOut();
}

export function SettingsScreen(): ReactNode {
  const { email } = useMe();
  const emailNotices = useSetting('emailNotices');

  return (
    <Screen header={<Header title="Settings" />}>
      <Scroll>
        <View>
          <SectionTitle>Theme</SectionTitle>
          <ThemePicker />
        </View>
        <Card>
          {email && (
            <SwitchRow
              icon="mail"
              title="Email notices"
              caption="Join requests, approvals and changes to your events"
              {...emailNotices}
            />
          )}
          <Row icon="ban" title="Blocked users" onPress={() => goTo('Blocked')} />
        </Card>

        <SectionTitle>About</SectionTitle>
        <Card>
          <Row icon="help-buoy" title="Support" onPress={() => openPage('support')} />
          <Row icon="document-text" title="Terms" onPress={() => openPage('terms')} />
          <Row icon="lock-closed" title="Privacy Policy" onPress={() => openPage('privacy')} />
          <Row icon="heart" title="Credits" onPress={() => goTo('Credits')} />
        </Card>

        <SectionTitle>Account</SectionTitle>
        <Card>
          <Row icon="log-out" title="Sign out" caption={email} onPress={confirmSignOut} />
          <Row danger icon="trash" title="Delete account" onPress={() => goTo('DeleteAccount')} />
        </Card>
      </Scroll>
    </Screen>
  );
}
