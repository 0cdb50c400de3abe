import { api } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { usePlanUpdates } from '../../core/cache/events';
import { refresh } from '../../core/cache/queries';
import { useCatchUp, useServerEvent } from '../../core/server/live';
import { useMe } from '../../core/session/session-state';
import { recoverPickedPhoto } from './composer/attach-photo';
import { catchUpOn, catchUpOnAllChats, forgetChat } from './history/loading';
import { roomOf } from './history/rooms';
import { conversationsQuery, listAsRead } from './list/conversations';
import { sendReadMarks } from './list/read-marks';
import { watchForLostOriginals } from './lost-originals';
import { keepSending } from './outbox/sending';
import { keepPhotosTidy } from './outbox/unsent-photos';
import { receiveDeletion, receiveMessage } from './receiving';

function refreshConversations(): Promise<void> {
  return refresh(api.getConversations, api.getConversation);
}

/**
 * Forgets a chat that leaves the list, and revives its open room if it comes back. The saved list
 * counts as the first, so this also finds what was lost while the app was closed.
 */
function useMembershipChanges(): void {
  const { data: ids } = useQuery({
    ...conversationsQuery,
    select: ({ conversations }) => conversations.map(({ id }) => id),
  });
  const listedBefore = useRef<string[]>([]);

  useEffect(() => {
    if (!ids) return;
    const before = listedBefore.current;
    listedBefore.current = ids;
    before.filter((id) => !ids.includes(id)).forEach(forgetChat);
    ids.filter((id) => !before.includes(id) && roomOf(id)?.error).forEach(catchUpOn);
  }, [ids]);
}

/** Keeps the outbox moving and every chat up to date, whichever screen is open. */
export function useChatSync(): void {
  const me = useMe();

  useEffect(() => keepSending(), []);
  useEffect(() => keepPhotosTidy(), []);
  useEffect(() => watchForLostOriginals(), []);
  useEffect(() => void recoverPickedPhoto(), []);
  useMembershipChanges();

  useServerEvent('message:new', receiveMessage);
  useServerEvent('message:deleted', receiveDeletion);
  useServerEvent('message:read', ({ conversationId, userId, seq }) => {
    if (userId === me.id) listAsRead(conversationId, seq);
  });
  useServerEvent('visibility:update', catchUpOnAllChats);
  useServerEvent('friends:update', refreshConversations);
  usePlanUpdates(refreshConversations);

  useCatchUp(() => {
    sendReadMarks();
    void catchUpOnAllChats();
  });
}
