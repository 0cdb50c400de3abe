import { type RawBuilder, sql } from 'kysely';
import { canSeeMember } from './members';

// Each of these is a condition on a row of `events`.

export function canSeeEvent(viewerId: string): RawBuilder<boolean> {
  return sql`(events.status <> 'hidden' and ${canSeeMember(viewerId, 'events.hostId')})`;
}

export function isGoing(viewerId: string): RawBuilder<boolean> {
  return sql`exists (
    select from participations as seat
    where seat.event_id = events.id and seat.user_id = ${viewerId} and seat.state = 'joined'
  )`;
}

/** Title, description, cover, address, exact pin and guests. */
export function canSeeEventDetails(viewerId: string): RawBuilder<boolean> {
  return sql`(events.visibility = 'public' or ${isGoing(viewerId)})`;
}
