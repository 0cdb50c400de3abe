import { isDeepStrictEqual } from 'node:util';
import type { EventChanges, EventView } from '@hereabouts/contract';
import { type Context, inTransaction } from '../../core/context';
import { invalidField } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import type { EventRow } from '../../core/tables/events';
import { announceEvent } from './announce';
import { replaceCover } from './cover';
import { tellOfChanges } from './event-notices';
import { readEvent } from './event-view';
import { lockHostedEvent } from './lock';
import { toSchedule } from './schedule';
import { toSite } from './site';
import { requireScheduled } from './status';

function requireSeatsForAll({ participantCount }: EventRow, limit: number): void {
  if (limit >= participantCount) return;
  throw invalidField(
    'maxParticipants',
    `${participantCount} people are going, so the limit can’t be lower`,
  );
}

/** Those who have since left count too: newcomers would read what they wrote in private. */
async function requireNoOneElse(tx: Context, event: EventRow): Promise<void> {
  const other = await tx.db
    .selectFrom('participations')
    .select('userId')
    .where('eventId', '=', event.id)
    .where('userId', '<>', event.hostId)
    .limit(1)
    .executeTakeFirst();
  if (other) {
    throw invalidField('visibility', 'Others have joined or asked to, so this event stays private');
  }
}

function saveChanges(tx: Context, event: EventRow, changes: EventChanges): Promise<EventRow> {
  const site = toSite({ ...event, ...changes });
  const { startAt = event.startAt.toISOString(), endAt = event.endAt?.toISOString() } = changes;
  const schedule = toSchedule(
    { startAt, endAt },
    { timeZone: site.timeZone, now: tx.now(), current: event },
  );
  return tx.db
    .updateTable('events')
    .set({ ...changes, ...site, ...schedule })
    .where('id', '=', event.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateEvent(
  ctx: Context,
  host: Viewer,
  eventId: string,
  changes: EventChanges,
): Promise<EventView> {
  return inTransaction(ctx, async (tx) => {
    const before = await lockHostedEvent(tx, host, eventId);
    requireScheduled(before, tx.now());
    if (changes.maxParticipants) requireSeatsForAll(before, changes.maxParticipants);
    if (before.visibility === 'private' && changes.visibility === 'public') {
      await requireNoOneElse(tx, before);
    }

    const after = await saveChanges(tx, before, changes);
    await replaceCover(tx, host, before, changes.coverUrl);
    await tellOfChanges(tx, before, after);
    await announceEvent(tx, after);
    // Maps that show where the pin was must hear that it has gone.
    if (!isDeepStrictEqual(before.pin, after.pin)) await announceEvent(tx, before);
    return readEvent(tx, host, eventId);
  });
}
