import {
  endProblem,
  type EventView,
  finishOf,
  type NewEvent,
  snapToGrid,
  startProblem,
} from '@hereabouts/contract';
import timeZoneAt from '@photostructure/tz-lookup';
import { type Context, inTransaction } from '../../core/context';
import { invalidField } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { sqlPoint } from '../../core/sql';
import { createEventChat } from '../chat/membership';
import { attachPhotos } from '../media/photos';
import { announceEvent } from './announce';
import { readEvent } from './event-view';
import { toInstant } from './times';

export async function createEvent(
  ctx: Context,
  host: Viewer,
  fields: NewEvent,
): Promise<EventView> {
  const { location } = fields;
  const timeZone = timeZoneAt(location.latitude, location.longitude);
  const startAt = toInstant(fields.startAt, timeZone);
  const endAt = fields.endAt ? toInstant(fields.endAt, timeZone) : null;

  const badStart = startProblem(startAt, ctx.now());
  if (badStart) throw invalidField('startAt', badStart);
  const badEnd = endAt && endProblem(startAt, endAt);
  if (badEnd) throw invalidField('endAt', badEnd);

  return inTransaction(ctx, async (tx) => {
    const event = await tx.db
      .insertInto('events')
      .values({
        ...fields,
        hostId: host.id,
        startAt,
        endAt,
        finishAt: finishOf(startAt, endAt),
        timeZone,
        location: sqlPoint(location),
        pin: sqlPoint(fields.visibility === 'private' ? snapToGrid(location) : location),
        participantCount: 1,
        createdAt: tx.now(),
      })
      .returning(['id', 'pin'])
      .executeTakeFirstOrThrow();

    await tx.db
      .insertInto('participations')
      .values({ eventId: event.id, userId: host.id, state: 'joined', updatedAt: tx.now() })
      .execute();
    await createEventChat(tx, event.id, host.id);
    if (fields.coverUrl) {
      await attachPhotos(tx, [fields.coverUrl], {
        accountId: host.accountId,
        purpose: 'cover',
        to: event.id,
      });
    }

    await announceEvent(tx, event);
    return readEvent(tx, host, event.id);
  });
}
