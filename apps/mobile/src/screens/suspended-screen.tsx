import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function SuspendedScreen(): ReactNode {
  return <Screen header={<Header title="Suspended" />}>{null}</Screen>;
}
