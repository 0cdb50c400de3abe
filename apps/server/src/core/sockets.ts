import type { Server as HttpServer } from 'node:http';
import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import {
  type AckReply,
  type ClientEvent,
  type ClientEventName,
  clientEvents,
  type ParsedPayload,
} from '@hereabouts/contract';
import { type Socket, Server as SocketServer } from 'socket.io';
import type { Context } from './context';
import { toRefusal } from './failures';
import { memberRoom, sessionRoom } from './live';
import { parseOrRefuse, Refusal } from './refusal';
import { authorize, bearerToken, type Viewer } from './sessions';

const MAX_PAYLOAD_BYTES = 64 * 1024;
const MAX_WAITING_EVENTS = 500;

interface SocketCall<Name extends ClientEventName> {
  viewer: Viewer;
  payload: ParsedPayload<Name>;
  socket: Socket;
}

export interface SocketEvent {
  name: ClientEventName;
  answer: (ctx: Context, socket: Socket, input: unknown) => Promise<unknown>;
}

async function viewerOf(ctx: Context, { handshake }: Socket): Promise<Viewer> {
  const given: unknown = handshake.auth.token;
  const token = typeof given === 'string' ? given : bearerToken(handshake.headers.authorization);
  const { viewer } = await authorize(ctx, token, 'account');
  if (!viewer) throw new Refusal('profile_required');
  return viewer;
}

/** A sign-out or suspension that came during the handshake found no socket to close. */
function closeIfShutOut(ctx: Context, socket: Socket): void {
  viewerOf(ctx, socket).catch((error: unknown) => {
    const { code } = toRefusal(error, ctx.log);
    if (code === 'signed_out' || code === 'suspended') socket.disconnect(true);
  });
}

/** Serves one socket event of the contract, behind the same checks as an HTTP route. */
export function socketEvent<Name extends ClientEventName>(
  name: Name,
  handle: (ctx: Context, call: SocketCall<Name>) => Promise<AckReply<Name>>,
): SocketEvent {
  const definition: ClientEvent = clientEvents[name];
  return {
    name,
    async answer(ctx, socket, input) {
      const viewer = await viewerOf(ctx, socket);
      if (definition.rate) await ctx.rateLimits.spend(name, viewer.accountId, definition.rate);
      const payload = parseOrRefuse(definition.payload, input) as ParsedPayload<Name>;
      return handle(ctx, { viewer, payload, socket });
    },
  };
}

export function createSocketServer(httpServer: HttpServer): SocketServer {
  return new SocketServer(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PAYLOAD_BYTES,
  });
}

/** Serves sockets until the returned function is called, which first answers what is under way. */
export function acceptSockets(ctx: Context, events: SocketEvent[]): () => Promise<void> {
  const underWay = new Set<Promise<void>>();

  async function answer(socket: Socket, name: unknown, input: unknown): Promise<unknown> {
    try {
      const event = events.find((candidate) => candidate.name === name);
      if (!event) throw new Refusal('not_found');
      return await event.answer(ctx, socket, input);
    } catch (error) {
      return { error: toRefusal(error, ctx.log).body };
    }
  }

  ctx.io.use((socket, next) => {
    viewerOf(ctx, socket)
      .then((viewer) => socket.join([memberRoom(viewer.id), sessionRoom(viewer.sessionId)]))
      .then(
        () => next(),
        (error: unknown) => {
          const { body } = toRefusal(error, ctx.log);
          next(Object.assign(new Error(body.message), { data: body }));
        },
      );
  });

  ctx.io.on('connection', (socket) => {
    // As Socket.IO's tuning guide advises: nothing needs the HTTP request from here on.
    Object.assign(socket.conn, { request: null });

    closeIfShutOut(ctx, socket);

    // One event at a time, so that a connection's messages are stored in the order it sent them.
    let lastTurn = Promise.resolve();
    let waitingCount = 0;

    socket.onAny((name: unknown, ...args: unknown[]) => {
      const last = args.at(-1);
      const ack = typeof last === 'function' ? last : undefined;
      if (waitingCount >= MAX_WAITING_EVENTS) {
        ack?.({ error: new Refusal('rate_limited').body });
        return;
      }

      const turn = lastTurn.then(async () => {
        const reply = await answer(socket, name, args[0]);
        ack?.(reply);
        waitingCount -= 1;
        underWay.delete(turn);
      });
      waitingCount += 1;
      underWay.add(turn);
      lastTurn = turn;
    });
  });

  return async () => {
    // A socket that came back to this server would keep it from ending.
    ctx.io.engine.use((_request: unknown, _response: unknown, next: (error: Error) => void) =>
      next(new Refusal('unavailable')),
    );
    await Promise.all(underWay);
    // The last acks may still be in a socket's buffer, which closing throws away.
    await nextLoopTurn();
    // Closing the transports, unlike disconnecting the sockets, lets the apps reconnect by themselves.
    ctx.io.engine.close();
  };
}
