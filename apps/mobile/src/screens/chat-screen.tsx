import type { Message } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../core/routing/routes';
import { ChatRoom } from '../features/chat/room/chat-room';
import { openReport } from '../features/safety/report';

function reportMessage({ id, sender }: Message): void {
  openReport({ targetType: 'message', targetId: id, author: sender });
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  return <ChatRoom conversationId={route.params.conversationId} onReport={reportMessage} />;
}
