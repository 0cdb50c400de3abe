import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function FriendsScreen(): ReactNode {
  return <Screen header={<Header title="Friends" />}>{null}</Screen>;
}
