import type { EventView } from '@hereabouts/contract';
import { type Context, inTransaction } from '../../core/context';
import type { Viewer } from '../../core/sessions';
import type { EventRow } from '../../core/tables/events';
import { announceEvent } from './announce';
import { tellOfCancellation, tellOfHiding } from './event-notices';
import { readEvent } from './event-view';
import { lockHostedEvent } from './lock';
import { requireScheduled, statusAt } from './status';

/** The chat locks with this, since whether it takes messages follows from the status. */
async function close(tx: Context, event: EventRow, status: 'cancelled' | 'hidden'): Promise<void> {
  await tx.db.updateTable('events').set({ status }).where('id', '=', event.id).execute();
  await announceEvent(tx, event);
  if (statusAt(event, tx.now()) !== 'scheduled') return;
  await (status === 'cancelled' ? tellOfCancellation(tx, event) : tellOfHiding(tx, event));
}

/** A host's upcoming and running events. */
function lockOpenEvents(tx: Context, hostId: string): Promise<EventRow[]> {
  return tx.db
    .selectFrom('events')
    .selectAll()
    .where('hostId', '=', hostId)
    .where('status', '=', 'scheduled')
    .where('finishAt', '>', tx.now())
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function cancelEvent(ctx: Context, host: Viewer, eventId: string): Promise<EventView> {
  return inTransaction(ctx, async (tx) => {
    const event = await lockHostedEvent(tx, host, eventId);
    if (event.status !== 'cancelled') {
      requireScheduled(event, tx.now());
      await close(tx, event, 'cancelled');
    }
    return readEvent(tx, host, eventId);
  });
}

export async function cancelHostedEvents(tx: Context, hostId: string): Promise<void> {
  for (const event of await lockOpenEvents(tx, hostId)) await close(tx, event, 'cancelled');
}

/** Hides an event in any state. Its host and guests are told if it was still on. */
export async function hideEvent(tx: Context, eventId: string): Promise<void> {
  const event = await tx.db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', eventId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (event) await close(tx, event, 'hidden');
}

export async function hideHostedEvents(tx: Context, hostId: string): Promise<void> {
  for (const event of await lockOpenEvents(tx, hostId)) await close(tx, event, 'hidden');
}
