import type { ReactNode } from 'react';
import { TabScreen } from '../components/layout/screen';
import { ConversationList } from '../features/chat/list/conversation-list';
import { UnsentBanner } from '../features/chat/list/unsent-banner';

export function ChatsScreen(): ReactNode {
  return (
    <TabScreen title="Chats">
      <UnsentBanner />
      <ConversationList />
    </TabScreen>
  );
}
