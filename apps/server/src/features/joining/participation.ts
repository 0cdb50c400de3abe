import type { Participation } from '@hereabouts/contract';
import type { Context } from '../../core/context';
import { emitToMembers } from '../../core/live';
import type { EventRow } from '../../core/tables/events';
import { addToEventChat, removeFromEventChat } from '../chat/membership';
import { announceEvent } from '../events/announce';

/** Where a member stands with an event. It holds only while the event is locked. */
export interface Standing {
  event: EventRow;
  userId: string;
  state: Participation | null;
  firstRequestedAt: Date | null;
}

export async function findStanding(
  tx: Context,
  event: EventRow,
  userId: string,
): Promise<Standing> {
  const row = await tx.db
    .selectFrom('participations')
    .select(['state', 'firstRequestedAt'])
    .where('eventId', '=', event.id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { event, userId, state: null, firstRequestedAt: null, ...row };
}

export function hasSeatOrRequest({ state }: Standing): boolean {
  return state === 'joined' || state === 'requested';
}

async function changeCount(tx: Context, eventId: string, by: 1 | -1): Promise<void> {
  await tx.db
    .updateTable('events')
    .set((eb) => ({ participantCount: eb('participantCount', '+', by) }))
    .where('id', '=', eventId)
    .execute();
}

async function takeSeat(tx: Context, { event, userId }: Standing): Promise<void> {
  await changeCount(tx, event.id, 1);
  await addToEventChat(tx, event.id, userId);
}

async function freeSeat(tx: Context, { event, userId }: Standing): Promise<void> {
  await changeCount(tx, event.id, -1);
  await removeFromEventChat(tx, event.id, userId);
  if (event.visibility === 'private') emitToMembers(tx, [userId], 'visibility:update', {});
}

/** The one place where a guest's state changes, so the count and the chat always follow it. */
export async function moveTo(tx: Context, standing: Standing, state: Participation): Promise<void> {
  const { event, userId } = standing;
  const firstRequestedAt = standing.firstRequestedAt ?? (state === 'requested' ? tx.now() : null);
  const change = { state, note: null, firstRequestedAt, updatedAt: tx.now() };

  await tx.db
    .insertInto('participations')
    .values({ eventId: event.id, userId, ...change })
    .onConflict((conflict) => conflict.columns(['eventId', 'userId']).doUpdateSet(change))
    .execute();
  if (standing.state === 'joined') await freeSeat(tx, standing);
  if (state === 'joined') await takeSeat(tx, standing);
  await announceEvent(tx, event);
}
