import type {
  Ack,
  AckReply,
  ClientEventName,
  ClientPayload,
  ErrorBody,
  ServerEventName,
  ServerPayload,
} from '@hereabouts/contract';
import { io, type Socket } from 'socket.io-client';
import { outside } from '../outside';
import { heedRefusal } from '../session/session-state';
import { noAnswer, refusal } from './failure';
import { useConnection } from './online';

export const CALL_TIMEOUT_MS = 15_000;
const RETRY_AFTER_REFUSAL_MS = 3000;
const BETWEEN_DOUBTS_MS = 2 * CALL_TIMEOUT_MS;

const listeners = new Set<(name: string, payload: unknown) => void>();
let current: Socket | null = null;
let doubtedAt = 0;

/**
 * Connects until the returned function is called. Each session gets a socket of its own, so
 * nothing that one account sent can go out as the next.
 */
export function openSocket(token: string): () => void {
  const socket = io(outside().serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    timeout: CALL_TIMEOUT_MS,
    reconnectionDelay: 500,
    reconnectionDelayMax: 10_000,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;
  current = socket;
  doubtedAt = 0;

  socket.onAny((name: string, payload: unknown) => {
    for (const listener of listeners) listener(name, payload);
  });
  socket.on('connect', () => useConnection.setState({ link: 'up' }));

  // Socket.IO gives up when the server sends it away or refuses it, so those retries are ours.
  socket.on('disconnect', (reason) => {
    // Phones drop sockets all the time. Only a failed attempt to come back means "offline".
    useConnection.setState({ link: 'untried' });
    if (reason === 'io server disconnect') retry = setTimeout(() => socket.connect());
  });
  socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
    useConnection.setState({ link: 'down' });
    if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_AFTER_REFUSAL_MS);
    if (error.data) heedRefusal(refusal(error.data), token);
  });

  const stopWatching = useConnection.subscribe((now, before) => {
    if (before.hasNetwork && !now.hasNetwork) socket.disconnect();
    const regainedNetwork = now.hasNetwork && !before.hasNetwork;
    const returned = now.hasNetwork && now.isForeground && !before.isForeground;
    // Starting over skips what is left of the backoff.
    if (regainedNetwork || (returned && !socket.connected)) socket.disconnect().connect();
  });
  if (!useConnection.getState().hasNetwork) socket.disconnect();

  return () => {
    stopWatching();
    clearTimeout(retry);
    socket.disconnect();
    current = null;
    useConnection.setState({ link: 'untried' });
  };
}

/** A dead link can look connected for 45 s. Connecting anew finds out at once. */
export function doubtLink(): void {
  // Each connect fetches everything again, so a call that keeps failing would never let it rest.
  if (!current?.connected || Date.now() - doubtedAt < BETWEEN_DOUBTS_MS) return;
  doubtedAt = Date.now();
  current.io.engine.close();
}

/** Sends a socket event and waits for its ack. Nothing is buffered while disconnected. */
export async function ask<Name extends ClientEventName>(
  name: Name,
  payload: ClientPayload<Name>,
): Promise<AckReply<Name>> {
  const socket = current;
  if (!socket?.connected) throw noAnswer();

  const ack: Ack<Name> = await socket
    .timeout(CALL_TIMEOUT_MS)
    .emitWithAck<string>(name, payload)
    .catch(() => {
      if (socket === current) doubtLink();
      throw noAnswer();
    });
  if (ack.error) throw refusal(ack.error);
  return ack;
}

export function onServerEvent<Name extends ServerEventName>(
  wanted: Name,
  handle: (payload: ServerPayload<Name>) => void,
): () => void {
  const listener = (name: string, payload: unknown): void => {
    if (name === wanted) handle(payload as ServerPayload<Name>);
  };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
