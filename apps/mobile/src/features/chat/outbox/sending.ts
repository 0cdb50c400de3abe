import { api } from '@hereabouts/contract';
import { refresh } from '../../../core/cache/queries';
import { outside } from '../../../core/outside';
import { goTo } from '../../../core/routing/navigate';
import { describeError, Failure, hasCode } from '../../../core/server/failure';
import { uploadPhoto } from '../../../core/server/http';
import { useConnection } from '../../../core/server/online';
import { ask } from '../../../core/server/socket';
import { showToast } from '../../../core/toast';
import { roomOf } from '../history/rooms';
import { receiveMessage } from '../receiving';
import { createCourier } from './courier';
import { saveOutbox, updateOutgoing, useOutbox, useUploadProgress } from './outbox';
import type { Outgoing, UnsentPhoto } from './outgoing';

/** Takes a message out of the queue, so that it holds up no other. Its bubble says why. */
function setAside({ clientId, conversationId }: Outgoing, error: unknown, canRetry: boolean): void {
  const isStillWanted = useOutbox.getState().messages.some((held) => held.clientId === clientId);
  if (!isStillWanted) return;

  const message = describeError(error);
  updateOutgoing(clientId, { problem: { message, canRetry } });
  // It will never be sent, and the member may have lost the chat that the quoted words are from.
  if (!canRetry) updateOutgoing(clientId, { quote: null });
  if (roomOf(conversationId)) return;
  showToast({
    kind: 'problem',
    title: 'Your message wasn’t sent',
    body: message,
    onPress: () => goTo('Chat', { conversationId }),
  });
}

async function upload(outgoing: Outgoing, photo: UnsentPhoto): Promise<void> {
  const { clientId } = outgoing;
  const showProgress = (share?: number): void => useUploadProgress.setState({ [clientId]: share });
  try {
    showProgress(0);
    const { url } = await uploadPhoto(outside().keptPhotos.uriOf(photo.name), 'chat', showProgress);
    updateOutgoing(clientId, { photoUrl: url });
  } catch (error) {
    // Without a network nothing else can go either, so the photo keeps its place.
    if (!useConnection.getState().hasNetwork) throw error;
    setAside(outgoing, error, true);
  } finally {
    showProgress(undefined);
  }
}

/** A lapsed session is not final: the outbox goes on when the same member signs in again. */
function isFinal(error: unknown): boolean {
  return error instanceof Failure && !error.isPassing && error.code !== 'signed_out';
}

async function send(outgoing: Outgoing): Promise<void> {
  const { conversationId, clientId, text, photoUrl, quote } = outgoing;
  try {
    const payload = { conversationId, clientId, text, photoUrl, replyToId: quote?.messageId };
    const { message } = await ask('message:send', payload);
    receiveMessage(message);
  } catch (error) {
    if (!isFinal(error)) throw error;
    // The server forgets an upload that is not sent within a day. Retry uploads it anew.
    setAside(outgoing, error, hasCode(error, 'photo_not_attachable'));
    void refresh(api.getConversations, api.getConversation);
  }
}

function waiting(): Outgoing[] {
  const isConnected = useConnection.getState().link === 'up';
  return isConnected ? useOutbox.getState().messages.filter(({ problem }) => !problem) : [];
}

/** Empties the outbox whenever there is a connection, until the returned function is called. */
export function keepSending(): () => void {
  const courier = createCourier({
    waiting,
    save: saveOutbox,
    advance: (next) => (next.photo && !next.photoUrl ? upload(next, next.photo) : send(next)),
  });
  const stopWatchingOutbox = useOutbox.subscribe(courier.wake);
  const stopWatchingLink = useConnection.subscribe(courier.wake);
  courier.wake();

  return () => {
    stopWatchingOutbox();
    stopWatchingLink();
    courier.stop();
  };
}
