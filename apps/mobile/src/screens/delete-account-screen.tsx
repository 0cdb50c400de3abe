import type { ReactNode } from 'react';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { Text } from '../components/text';
import { DeleteButton } from '../features/account/delete-button';
import { WhatGoes } from '../features/account/what-goes';

/** Also open to a suspended member and before onboarding, so nothing here may need a profile. */
export function DeleteAccountScreen(): ReactNode {
  return (
    <Screen header={<Header title="Delete account" />} footer={<DeleteButton />}>
      <Scroll>
        <Text variant="heading">Before you go</Text>
        <Text tone="muted">Your account is deleted at once, and this can’t be undone.</Text>
        <WhatGoes />
      </Scroll>
    </Screen>
  );
}
