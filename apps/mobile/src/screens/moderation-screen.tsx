import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function ModerationScreen(): ReactNode {
  return <Screen header={<Header title="Moderation" />}>{null}</Screen>;
}
