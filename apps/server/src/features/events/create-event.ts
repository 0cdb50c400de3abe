import type { EventView, NewEvent } from '@hereabouts/contract';
import { type Context, inTransaction } from '../../core/context';
import type { Viewer } from '../../core/sessions';
import { lockViewer } from '../access/lock-member';
import { createEventChat } from '../chat/membership';
import { announceEvent } from './announce';
import { replaceCover } from './cover';
import { readEvent } from './event-view';
import { toSchedule } from './schedule';
import { toSite } from './site';

async function findEarlierTry(
  tx: Context,
  host: Viewer,
  { clientId }: NewEvent,
): Promise<string | undefined> {
  if (!clientId) return undefined;
  const event = await tx.db
    .selectFrom('events')
    .select('id')
    .where('hostId', '=', host.id)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  return event?.id;
}

async function insertEvent(tx: Context, host: Viewer, fields: NewEvent): Promise<string> {
  const now = tx.now();
  const site = toSite(fields);
  const schedule = toSchedule(fields, { timeZone: site.timeZone, now });

  const event = await tx.db
    .insertInto('events')
    .values({
      ...fields,
      ...site,
      ...schedule,
      hostId: host.id,
      participantCount: 1,
      createdAt: now,
    })
    .returning(['id', 'pin'])
    .executeTakeFirstOrThrow();
  await tx.db
    .insertInto('participations')
    .values({ eventId: event.id, userId: host.id, state: 'joined', updatedAt: now })
    .execute();
  await createEventChat(tx, event.id, host.id);
  await replaceCover(tx, host, { id: event.id, coverUrl: null }, fields.coverUrl);
  await announceEvent(tx, event);
  return event.id;
}

export function createEvent(ctx: Context, host: Viewer, fields: NewEvent): Promise<EventView> {
  return inTransaction(ctx, async (tx) => {
    // A retry waits here for its first try.
    await lockViewer(tx, host);
    const id = (await findEarlierTry(tx, host, fields)) ?? (await insertEvent(tx, host, fields));
    return readEvent(tx, host, id);
  });
}
