import { type EventView, isFull, JOINING_LIMITS } from '@hereabouts/contract';
import { compileOnce } from '../../core/compile-once';
import { type Context, inTransaction } from '../../core/context';
import { Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { canSeeEvent } from '../access/events';
import { lockViewer } from '../access/lock-member';
import { readEvent } from '../events/event-view';
import { lockEvent } from '../events/lock';
import { requireScheduled } from '../events/status';
import { tellHostOfRequest } from './joining-notices';
import { findStanding, hasSeatOrRequest, moveTo } from './participation';

const selectSeats = compileOnce(
  (db, { viewerId, eventId }: { viewerId: string; eventId: string }) =>
    db
      .selectFrom('events')
      .leftJoin('participations as own', (join) =>
        join.onRef('own.eventId', '=', 'events.id').on('own.userId', '=', viewerId),
      )
      .select(['status', 'finishAt', 'participantCount', 'maxParticipants', 'own.state'])
      .where('events.id', '=', eventId)
      .where(canSeeEvent(viewerId)),
);

/** Whether a newcomer can be told "full" without waiting for the lock. */
async function isPlainlyFull(ctx: Context, viewer: Viewer, eventId: string): Promise<boolean> {
  const [event] = await selectSeats(ctx.db, { viewerId: viewer.id, eventId });
  if (!event) throw new Refusal('event_not_available');

  requireScheduled(event, ctx.now());
  return event.state === null && isFull(event);
}

async function joinOrAsk(tx: Context, viewer: Viewer, eventId: string): Promise<void> {
  // So that a join cannot slip past a block, suspension or deletion.
  await lockViewer(tx, viewer);
  const event = await lockEvent(tx, viewer, eventId);
  requireScheduled(event, tx.now());

  const standing = await findStanding(tx, event, viewer.id);
  if (hasSeatOrRequest(standing)) return;
  if (standing.state === 'declined') throw new Refusal('request_declined');
  if (standing.state === 'removed') throw new Refusal('removed_from_event');
  if (isFull(event)) throw new Refusal('event_full');
  if (event.visibility === 'public') return moveTo(tx, standing, 'joined');

  if (!standing.firstRequestedAt) {
    await tx.rateLimits.spend('join-request', viewer.accountId, JOINING_LIMITS.newRequests);
    await tellHostOfRequest(tx, standing);
  }
  await moveTo(tx, standing, 'requested');
}

export function joinEvent(ctx: Context, viewer: Viewer, eventId: string): Promise<EventView> {
  // One connection for both steps. Otherwise the first to see a free seat would queue for a second
  // connection behind the whole crowd, and all of them would see that seat and wait for the lock.
  return ctx.db.connection().execute(async (db) => {
    const connected = { ...ctx, db };
    if (await isPlainlyFull(connected, viewer, eventId)) throw new Refusal('event_full');

    return inTransaction(connected, async (tx) => {
      await joinOrAsk(tx, viewer, eventId);
      return readEvent(tx, viewer, eventId);
    });
  });
}
