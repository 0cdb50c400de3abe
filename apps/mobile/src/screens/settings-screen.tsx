import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function SettingsScreen(): ReactNode {
  return <Screen header={<Header title="Settings" />}>{null}</Screen>;
}
