import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function MemberScreen(): ReactNode {
  return <Screen header={<Header title="Member" />}>{null}</Screen>;
}
