import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function EditEventScreen(): ReactNode {
  return <Screen header={<Header title="EditEvent" />}>{null}</Screen>;
}
