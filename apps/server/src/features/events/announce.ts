import type { Socket } from 'socket.io';
import type { Context } from '../../core/context';
import { emitToRooms, memberRoom, replaceRooms } from '../../core/live';
import type { EventRow } from '../../core/tables/events';
import { areaRoomsAt } from '../map/areas';

const EVENT_ROOM_PREFIX = 'event:';

export function watchEvents(socket: Socket, eventIds: string[]): Promise<void> {
  return replaceRooms(
    socket,
    EVENT_ROOM_PREFIX,
    eventIds.map((id) => EVENT_ROOM_PREFIX + id),
  );
}

/**
 * Sends `event:update` to everyone who has taken part in the event, has it on screen or is looking
 * at its area. It carries only the id, so each of them fetches what they may see. Those who have
 * taken part also get `plan:update`, so that onlookers need not fetch their plans and chats.
 */
export async function announceEvent(
  tx: Context,
  event: Pick<EventRow, 'id' | 'pin'>,
): Promise<void> {
  const involved = await tx.db
    .selectFrom('participations')
    .select('userId')
    .where('eventId', '=', event.id)
    .execute();
  const involvedRooms = involved.map(({ userId }) => memberRoom(userId));
  const rooms = [...involvedRooms, EVENT_ROOM_PREFIX + event.id, ...areaRoomsAt(event.pin)];
  emitToRooms(tx, rooms, 'event:update', { eventId: event.id });
  emitToRooms(tx, involvedRooms, 'plan:update', { eventId: event.id });
}
