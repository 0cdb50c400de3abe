import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function DeleteAccountScreen(): ReactNode {
  return <Screen header={<Header title="DeleteAccount" />}>{null}</Screen>;
}
