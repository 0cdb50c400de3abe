import type { Context } from '../../core/context';
import { findStanding, hasSeatOrRequest, moveTo } from './participation';

/**
 * Takes a member out of the upcoming and running events where they are a guest, and withdraws
 * their requests: all of them, or those of one host. A declined or removed member stays so.
 * The caller has locked the member, which holds back their joins.
 */
export async function releaseSeats(
  tx: Context,
  userId: string,
  { hostId }: { hostId?: string } = {},
): Promise<void> {
  let events = tx.db
    .selectFrom('events')
    .innerJoin('participations', 'participations.eventId', 'events.id')
    .selectAll('events')
    .where('participations.userId', '=', userId)
    .where('participations.state', 'in', ['joined', 'requested'])
    .where('events.hostId', '<>', userId)
    .where('events.finishAt', '>', tx.now())
    .orderBy('events.id')
    .forNoKeyUpdate('events');
  if (hostId) events = events.where('events.hostId', '=', hostId);

  for (const event of await events.execute()) {
    // Read again under the lock: the host may have declined or removed them while it waited.
    const standing = await findStanding(tx, event, userId);
    if (hasSeatOrRequest(standing)) await moveTo(tx, standing, 'left');
  }
}
