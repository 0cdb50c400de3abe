import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function BlockedScreen(): ReactNode {
  return <Screen header={<Header title="Blocked" />}>{null}</Screen>;
}
