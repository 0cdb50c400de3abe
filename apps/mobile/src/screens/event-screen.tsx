import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function EventScreen(): ReactNode {
  return <Screen header={<Header title="Event" />}>{null}</Screen>;
}
