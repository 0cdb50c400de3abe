import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function CreateEventScreen(): ReactNode {
  return <Screen header={<Header title="CreateEvent" />}>{null}</Screen>;
}
