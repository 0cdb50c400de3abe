import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function CreditsScreen(): ReactNode {
  return <Screen header={<Header title="Credits" />}>{null}</Screen>;
}
