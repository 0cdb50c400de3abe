import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import type { EventRow } from '../../core/tables/events';
import { canSeeEvent } from '../access/events';

/** Every change to an event or its seats starts here, so that they happen one after another. */
export async function lockEvent(tx: Context, viewer: Viewer, eventId: string): Promise<EventRow> {
  const row = tx.db.selectFrom('events').where('id', '=', eventId);
  await row.select('id').forNoKeyUpdate().execute();

  // A second statement, because only that sees a block committed while the first waited.
  const event = await row.selectAll().where(canSeeEvent(viewer.id)).executeTakeFirst();
  if (!event) throw new Refusal('event_not_available');
  return event;
}

export async function lockHostedEvent(
  tx: Context,
  viewer: Viewer,
  eventId: string,
): Promise<EventRow> {
  const event = await lockEvent(tx, viewer, eventId);
  if (event.hostId !== viewer.id) throw new Refusal('host_only');
  return event;
}
