import type { ReactNode } from 'react';
import { Button, TextButton } from '../components/button';
import { Card } from '../components/card';
import { Screen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { openPage } from '../components/page-link';
import { Row } from '../components/row';
import { EmptyState } from '../components/states/empty-state';
import { goTo } from '../core/routing/navigate';
import { refreshMe, signOut } from '../core/session/session';
import { ContactRow } from '../features/account/contact-row';
import { useAwaitAdmission } from '../features/account/use-await-admission';

export function SuspendedScreen(): ReactNode {
  useAwaitAdmission();

  const footer = (
    <>
      <Button kind="secondary" label="Sign out" onPress={signOut} />
      <TextButton tone="danger" label="Delete account" onPress={() => goTo('DeleteAccount')} />
    </>
  );

  return (
    <Screen header={<></>} footer={footer}>
      <Scroll onRefresh={refreshMe}>
        <EmptyState
          icon="lock-closed"
          title="Your account is suspended"
          body="A moderator found that it broke our Terms. Others can’t see you, and your upcoming events are hidden."
        />
        <Card>
          <ContactRow />
          <Row icon="document-text" title="Read the Terms" onPress={() => openPage('terms')} />
        </Card>
      </Scroll>
    </Screen>
  );
}
