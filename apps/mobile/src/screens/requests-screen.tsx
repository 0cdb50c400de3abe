import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function RequestsScreen(): ReactNode {
  return <Screen header={<Header title="Requests" />}>{null}</Screen>;
}
