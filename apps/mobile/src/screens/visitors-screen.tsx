import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function VisitorsScreen(): ReactNode {
  return <Screen header={<Header title="Visitors" />}>{null}</Screen>;
}
