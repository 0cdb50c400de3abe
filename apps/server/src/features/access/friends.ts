import type { Friendship } from '@hereabouts/contract';
import { type RawBuilder, sql } from 'kysely';
import { canSeeMember, isFriendOf } from './members';

/** The ids of the friends whom the viewer shares with the member in `column`. */
export function mutualFriendIds(viewerId: string, column: string): RawBuilder<string> {
  return sql`(
    select theirs.friend_id from friendships as theirs
    where theirs.user_id = ${sql.ref(column)}
      and ${isFriendOf(viewerId, 'theirs.friendId')}
      and ${canSeeMember(viewerId, 'theirs.friendId')}
  )`;
}

export function mutualFriendCount(viewerId: string, column: string): RawBuilder<number> {
  return sql`(select count(*) from ${mutualFriendIds(viewerId, column)} as mutual)`;
}

/** How the viewer stands with the member in `column`. */
export function friendshipWith(viewerId: string, column: string): RawBuilder<Friendship> {
  const other = sql.ref(column);
  const waiting = sql`select from friend_links where state = 'pending'`;
  return sql`case
    when ${isFriendOf(viewerId, column)} then 'friends'
    when exists (${waiting} and requester_id = ${viewerId} and addressee_id = ${other}) then 'sent'
    when exists (${waiting} and requester_id = ${other} and addressee_id = ${viewerId}) then 'received'
    else 'none'
  end`;
}

/** The direct chat of the viewer and the member in `column`, if they ever were friends. */
export function directChatWith(viewerId: string, column: string): RawBuilder<string | null> {
  const other = sql.ref(column);
  return sql`(
    select id from conversations
    where first_user_id = least(${viewerId}, ${other})
      and second_user_id = greatest(${viewerId}, ${other})
  )`;
}
