import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function VerificationScreen(): ReactNode {
  return <Screen header={<Header title="Verification" />}>{null}</Screen>;
}
