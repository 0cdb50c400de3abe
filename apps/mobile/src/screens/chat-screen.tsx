import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function ChatScreen(): ReactNode {
  return <Screen header={<Header title="Chat" />}>{null}</Screen>;
}
