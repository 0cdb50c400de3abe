import type { EventView } from '@hereabouts/contract';
import { type Context, inTransaction } from '../../core/context';
import { emitToMembers } from '../../core/live';
import { Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { readEvent } from '../events/event-view';
import { lockEvent } from '../events/lock';
import { requireScheduled } from '../events/status';

export function setRequestNote(
  ctx: Context,
  viewer: Viewer,
  eventId: string,
  note: string,
): Promise<EventView> {
  return inTransaction(ctx, async (tx) => {
    const event = await lockEvent(tx, viewer, eventId);
    requireScheduled(event, tx.now());

    const request = await tx.db
      .updateTable('participations')
      .set({ note: note || null })
      .where('eventId', '=', eventId)
      .where('userId', '=', viewer.id)
      .where('state', '=', 'requested')
      .returning('userId')
      .executeTakeFirst();
    if (!request) throw new Refusal('join_request_gone');

    emitToMembers(tx, [event.hostId, viewer.id], 'event:update', { eventId });
    return readEvent(tx, viewer, eventId);
  });
}
