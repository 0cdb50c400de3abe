import { type RawBuilder, sql } from 'kysely';
import { canSeeMember } from './members';

// Each of these is a condition on a row of `events`.

export function canSeeEvent(viewerId: string): RawBuilder<boolean> {
  return sql`(events.status <> 'hidden' and ${canSeeMember(viewerId, 'events.hostId')})`;
}

export function isGoing(viewerId: string): RawBuilder<boolean> {
  // Unlike `exists`, this reads the viewer's seats once, however many events it is asked about.
  return sql`(events.id in (
    select event_id from participations as seat
    where seat.user_id = ${viewerId} and seat.state = 'joined'
  ))`;
}

/** Title, description, cover, address, exact pin and guests. */
export function canSeeEventDetails(viewerId: string): RawBuilder<boolean> {
  return sql`(events.visibility = 'public' or ${isGoing(viewerId)})`;
}
