import { api } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useEventUpdates } from '../../core/events';
import { useCatchUp, useServerEvent } from '../../core/live';
import { refresh } from '../../core/queries';
import { useMe } from '../../core/session-state';
import { recoverPickedPhoto } from './composer/attach-photo';
import { catchUpOnAllChats, forgetChat } from './history/loading';
import { conversationsQuery, listAsRead } from './list/conversations';
import { sendReadMarks } from './list/read-marks';
import { keepSending } from './outbox/sending';
import { keepPhotosTidy } from './outbox/unsent-photos';
import { receiveDeletion, receiveMessage } from './receiving';

function refreshConversations(): void {
  void refresh(api.getConversations, api.getConversation);
}

/** The saved list counts as the first, so this also finds what was lost while the app was closed. */
function useForgetUnlistedChats(): void {
  const { data: ids } = useQuery({
    ...conversationsQuery,
    select: ({ conversations }) => conversations.map(({ id }) => id),
  });
  const listedBefore = useRef<string[]>([]);

  useEffect(() => {
    if (!ids) return;
    listedBefore.current.filter((id) => !ids.includes(id)).forEach(forgetChat);
    listedBefore.current = ids;
  }, [ids]);
}

/** Keeps the outbox moving and every chat up to date, whichever screen is open. */
export function useChatSync(): void {
  const me = useMe();

  useEffect(() => keepSending(), []);
  useEffect(() => keepPhotosTidy(), []);
  useEffect(() => void recoverPickedPhoto(), []);
  useForgetUnlistedChats();

  useServerEvent('message:new', receiveMessage);
  useServerEvent('message:deleted', receiveDeletion);
  useServerEvent('message:read', ({ conversationId, userId, seq }) => {
    if (userId === me.id) listAsRead(conversationId, seq);
  });
  useServerEvent('visibility:update', catchUpOnAllChats);
  useServerEvent('friends:update', refreshConversations);
  useEventUpdates(refreshConversations);

  useCatchUp(() => {
    sendReadMarks();
    void catchUpOnAllChats();
  });
}
