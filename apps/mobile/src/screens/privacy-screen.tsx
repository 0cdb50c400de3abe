import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function PrivacyScreen(): ReactNode {
  return <Screen header={<Header title="Privacy" />}>{null}</Screen>;
}
