import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function PaywallScreen(): ReactNode {
  return <Screen header={<Header title="Paywall" />}>{null}</Screen>;
}
