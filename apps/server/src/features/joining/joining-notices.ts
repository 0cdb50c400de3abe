import { TZDate } from '@date-fns/tz';
import { appPaths, type Notice } from '@hereabouts/contract';
import { format } from 'date-fns';
import type { Context } from '../../core/context';
import type { EventRow } from '../../core/tables/events';
import { nameOf } from '../notices/name-of';
import { notify } from '../notices/notify';
import type { Standing } from './participation';

/** A declined or removed member is an outsider, so a private event is named only by its day. */
function nameForOutsider(event: EventRow): string {
  if (event.visibility === 'public') return `“${event.title}”`;
  return `the private event on ${format(new TZDate(event.startAt, event.timeZone), 'EEEE, MMMM d')}`;
}

export async function tellHostOfRequest(tx: Context, { event, userId }: Standing): Promise<void> {
  const guestName = await nameOf(tx, userId);
  const notice: Notice = {
    kind: 'join_requested',
    title: `${guestName} asked to join`,
    body: `${guestName} would like a seat at “${event.title}”.`,
    path: appPaths.requests(event.id),
  };
  await notify(tx, [event.hostId], notice, { actorId: userId, eventId: event.id });
}

function tellGuest(
  tx: Context,
  { event, userId }: Standing,
  words: Omit<Notice, 'path'>,
): Promise<void> {
  const notice = { ...words, path: appPaths.event(event.id) };
  return notify(tx, [userId], notice, { actorId: event.hostId, eventId: event.id });
}

export async function tellOfApproval(tx: Context, guest: Standing): Promise<void> {
  const hostName = await nameOf(tx, guest.event.hostId);
  await tellGuest(tx, guest, {
    kind: 'request_approved',
    title: `${hostName} approved your request`,
    body: `You’re going to “${guest.event.title}”. The address and the chat are open to you.`,
  });
}

export function tellOfDecline(tx: Context, guest: Standing): Promise<void> {
  return tellGuest(tx, guest, {
    kind: 'request_declined',
    title: 'Your request wasn’t accepted',
    body: `The host couldn’t offer you a seat at ${nameForOutsider(guest.event)}.`,
  });
}

export function tellOfRemoval(tx: Context, guest: Standing): Promise<void> {
  return tellGuest(tx, guest, {
    kind: 'removed_from_event',
    title: 'You were removed from an event',
    body: `The host removed you from ${nameForOutsider(guest.event)}.`,
  });
}
