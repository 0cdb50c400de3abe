import type { ReactNode } from 'react';
import { TabScreen } from '../components/screen';

export function MapScreen(): ReactNode {
  return <TabScreen title="Map">{null}</TabScreen>;
}
