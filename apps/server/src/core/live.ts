import type { ServerEventName, ServerPayload } from '@hereabouts/contract';
import type { Socket } from 'socket.io';
import type { Context } from './context';

export function memberRoom(userId: string): string {
  return `member:${userId}`;
}

export function sessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Sends a socket event after the commit, so that no one hears of a change they cannot read yet. */
export function emitToRooms<Name extends ServerEventName>(
  ctx: Context,
  rooms: string[],
  name: Name,
  payload: ServerPayload<Name>,
): void {
  // Socket.IO takes an empty list to mean everyone.
  if (rooms.length === 0) return;
  ctx.afterCommit(() => ctx.io.to(rooms).emit<string>(name, payload));
}

export function emitToMembers<Name extends ServerEventName>(
  ctx: Context,
  userIds: string[],
  name: Name,
  payload: ServerPayload<Name>,
): void {
  emitToRooms(ctx, userIds.map(memberRoom), name, payload);
}

export function closeSockets(ctx: Context, room: string): void {
  ctx.afterCommit(() => ctx.io.in(room).disconnectSockets(true));
}

/** Makes `rooms` the socket's only rooms whose names start with `prefix`. */
export async function replaceRooms(socket: Socket, prefix: string, rooms: string[]): Promise<void> {
  for (const room of socket.rooms) {
    if (room.startsWith(prefix) && !rooms.includes(room)) await socket.leave(room);
  }
  await socket.join(rooms);
}
