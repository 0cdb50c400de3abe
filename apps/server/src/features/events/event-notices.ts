import { isDeepStrictEqual } from 'node:util';
import { TZDate } from '@date-fns/tz';
import { appPaths, type Notice, type Participation } from '@hereabouts/contract';
import { format } from 'date-fns';
import type { Context } from '../../core/context';
import type { EventRow } from '../../core/tables/events';
import { notify } from '../notices/notify';

async function tell(
  tx: Context,
  event: EventRow,
  audience: { state: Participation; actorId?: string },
  notice: Notice,
): Promise<void> {
  const members = await tx.db
    .selectFrom('participations')
    .select('userId')
    .where('eventId', '=', event.id)
    .where('state', '=', audience.state)
    .execute();
  const userIds = members.map(({ userId }) => userId);
  await notify(tx, userIds, notice, { actorId: audience.actorId, eventId: event.id });
}

/** "Sat, Mar 20, 6:00 PM to 9:00 PM", by the clock at the event's place. */
function describeTimes({ startAt, endAt, timeZone }: EventRow): string {
  const start = format(new TZDate(startAt, timeZone), 'EEE, MMM d, h:mm a');
  return endAt ? `${start} to ${format(new TZDate(endAt, timeZone), 'h:mm a')}` : start;
}

/** Guests hear of a new time or place. Other edits are not worth a notice. */
export async function tellOfChanges(tx: Context, before: EventRow, after: EventRow): Promise<void> {
  const differs = (field: keyof EventRow): boolean =>
    !isDeepStrictEqual(before[field], after[field]);
  const news = [
    (differs('startAt') || differs('endAt')) && 'time',
    (differs('location') || differs('placeName')) && 'place',
  ].filter(Boolean);
  if (news.length === 0) return;

  const guests = { state: 'joined', actorId: after.hostId } as const;
  await tell(tx, after, guests, {
    kind: 'event_changed',
    title: `${after.title} has a new ${news.join(' and ')}`,
    body: `It’s now ${describeTimes(after)}, at ${after.placeName}.`,
    path: appPaths.event(after.id),
  });
}

/** Those still waiting for a seat are told too, without the title that they never saw. */
async function tellGuestsAndWaiting(
  tx: Context,
  event: EventRow,
  noticeAbout: (name: string) => Notice,
  actorId?: string,
): Promise<void> {
  await tell(tx, event, { state: 'joined', actorId }, noticeAbout(event.title));
  await tell(tx, event, { state: 'requested', actorId }, noticeAbout('An event you asked to join'));
}

export function tellOfCancellation(tx: Context, event: EventRow): Promise<void> {
  const noticeAbout = (name: string): Notice => ({
    kind: 'event_cancelled',
    title: `${name} was cancelled`,
    body: `It was planned for ${describeTimes(event)}.`,
    path: appPaths.event(event.id),
  });
  return tellGuestsAndWaiting(tx, event, noticeAbout, event.hostId);
}

export function tellOfHiding(tx: Context, event: EventRow): Promise<void> {
  return tellGuestsAndWaiting(tx, event, (name) => ({
    kind: 'event_hidden',
    title: `${name} was taken down`,
    body: `Our moderators removed it from Hereabouts. It was planned for ${describeTimes(event)}.`,
    path: appPaths.plans,
  }));
}
