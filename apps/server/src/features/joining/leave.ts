import type { EventView } from '@hereabouts/contract';
import { type Context, inTransaction } from '../../core/context';
import { Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { readEvent } from '../events/event-view';
import { lockEvent } from '../events/lock';
import { requireScheduled } from '../events/status';
import { findStanding, hasSeatOrRequest, moveTo } from './participation';

export function leaveEvent(ctx: Context, viewer: Viewer, eventId: string): Promise<EventView> {
  return inTransaction(ctx, async (tx) => {
    const event = await lockEvent(tx, viewer, eventId);
    if (event.hostId === viewer.id) throw new Refusal('host_cannot_leave');

    // A declined or removed member stays so: as `left`, they could join again.
    const standing = await findStanding(tx, event, viewer.id);
    if (hasSeatOrRequest(standing)) {
      requireScheduled(event, tx.now());
      await moveTo(tx, standing, 'left');
    }
    return readEvent(tx, viewer, eventId);
  });
}
