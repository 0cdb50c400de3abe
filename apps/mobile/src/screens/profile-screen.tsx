import type { ReactNode } from 'react';
import { TabScreen } from '../components/screen';

export function ProfileScreen(): ReactNode {
  return <TabScreen title="Profile">{null}</TabScreen>;
}
