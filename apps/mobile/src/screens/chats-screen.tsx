import type { ReactNode } from 'react';
import { TabScreen } from '../components/screen';

export function ChatsScreen(): ReactNode {
  return <TabScreen title="Chats">{null}</TabScreen>;
}
