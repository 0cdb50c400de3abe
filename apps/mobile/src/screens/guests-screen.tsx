import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function GuestsScreen(): ReactNode {
  return <Screen header={<Header title="Guests" />}>{null}</Screen>;
}
