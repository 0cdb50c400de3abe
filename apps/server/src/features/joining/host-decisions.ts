import { type EventView, isFull } from '@hereabouts/contract';
import { type Context, inTransaction } from '../../core/context';
import { Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { readEvent } from '../events/event-view';
import { lockHostedEvent } from '../events/lock';
import { requireScheduled } from '../events/status';
import { tellOfApproval, tellOfDecline, tellOfRemoval } from './joining-notices';
import { findStanding, hasSeatOrRequest, moveTo, type Standing } from './participation';

type Decision = (tx: Context, guest: Standing) => Promise<void>;

export const approve: Decision = async (tx, guest) => {
  if (guest.state === 'joined') return;
  if (guest.state !== 'requested') throw new Refusal('join_request_gone');
  if (isFull(guest.event)) throw new Refusal('event_full');

  await moveTo(tx, guest, 'joined');
  await tellOfApproval(tx, guest);
};

export const decline: Decision = async (tx, guest) => {
  if (guest.state === 'declined') return;
  if (guest.state !== 'requested') throw new Refusal('join_request_gone');

  await moveTo(tx, guest, 'declined');
  await tellOfDecline(tx, guest);
};

export const remove: Decision = async (tx, guest) => {
  if (guest.userId === guest.event.hostId) throw new Refusal('host_cannot_leave');
  if (guest.state === null) throw new Refusal('not_a_guest');
  if (guest.state === 'removed' || guest.state === 'declined') return;

  // Also for one who has just left, or leaving and coming back would dodge a removal.
  await moveTo(tx, guest, 'removed');
  if (hasSeatOrRequest(guest)) await tellOfRemoval(tx, guest);
};

/** Carries out a host's decision about one member, under the same lock as a join. */
export function decide(
  ctx: Context,
  host: Viewer,
  { id: eventId, userId }: { id: string; userId: string },
  decision: Decision,
): Promise<EventView> {
  return inTransaction(ctx, async (tx) => {
    const event = await lockHostedEvent(tx, host, eventId);
    requireScheduled(event, tx.now());
    await decision(tx, await findStanding(tx, event, userId));
    return readEvent(tx, host, eventId);
  });
}
