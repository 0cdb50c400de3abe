import type { ReactNode } from 'react';
import { TabScreen } from '../components/screen';

export function PlansScreen(): ReactNode {
  return <TabScreen title="Plans">{null}</TabScreen>;
}
