import type { ReactNode } from 'react';
import { TabScreen } from '../components/screen';

export function PeopleScreen(): ReactNode {
  return <TabScreen title="People">{null}</TabScreen>;
}
