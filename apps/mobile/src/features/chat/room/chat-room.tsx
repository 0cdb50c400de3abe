import type { Conversation, MessagePage } from '@hereabouts/contract';
import { type ReactNode, useLayoutEffect } from 'react';
import { Screen } from '../../../components/layout/screen';
import { Loaded } from '../../../components/states/loaded';
import { hasCode } from '../../../core/server/failure';
import { useIsOnline } from '../../../core/server/online';
import type { ReportMessage } from '../bubble/actions';
import { Composer } from '../composer/composer';
import { openRoom } from '../history/loading';
import { closeRoom, UNLOADED, useRooms } from '../history/rooms';
import { useConversation } from '../list/conversations';
import { useOutgoing } from '../outbox/outbox';
import { MessageList } from './message-list';
import { RoomHeader } from './room-header';
import { EmptyRoom, LostRoom, ReadOnlyNote, RoomSkeleton } from './room-states';

const NO_HISTORY_YET: MessagePage = { messages: [], hasOlder: true, hasNewer: false };

function RoomFooter({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, readOnlyReason } = conversation;
  return readOnlyReason ? (
    <ReadOnlyNote reason={readOnlyReason} />
  ) : (
    <Composer conversationId={id} />
  );
}

interface Props {
  conversationId: string;
  onReport: ReportMessage;
}

export function ChatRoom({ conversationId: id, onReport }: Props): ReactNode {
  const { data: conversation, ...conversationQuery } = useConversation(id);
  const { page: held, error: pageError, ...place } = useRooms((rooms) => rooms[id] ?? UNLOADED);
  const outgoing = useOutgoing(id);
  const isOnline = useIsOnline();
  const error = conversationQuery.error ?? pageError;

  useLayoutEffect(() => {
    void openRoom(id);
    return () => closeRoom(id);
  }, [id]);

  function refetch(): void {
    conversationQuery.refetch();
    void openRoom(id);
  }

  if (hasCode(error, 'chat_not_available')) {
    return (
      <Screen header={<RoomHeader />}>
        <LostRoom outgoing={outgoing} />
      </Screen>
    );
  }

  // Offline, a chat that was never opened has no history, but what is written in it must show.
  const page = held ?? (!isOnline && outgoing.length > 0 ? NO_HISTORY_YET : undefined);
  const data = conversation && page && { conversation, page };
  return (
    <Screen
      header={<RoomHeader conversation={conversation} />}
      footer={conversation && <RoomFooter conversation={conversation} />}
    >
      <Loaded query={{ data, error, refetch }} skeleton={<RoomSkeleton />}>
        {(loaded) =>
          loaded.page.messages.length + outgoing.length === 0 ? (
            <EmptyRoom conversation={loaded.conversation} />
          ) : (
            <MessageList {...loaded} {...place} outgoing={outgoing} onReport={onReport} />
          )
        }
      </Loaded>
    </Screen>
  );
}
