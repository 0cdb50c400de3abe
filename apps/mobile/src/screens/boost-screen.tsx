import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function BoostScreen(): ReactNode {
  return <Screen header={<Header title="Boost" />}>{null}</Screen>;
}
