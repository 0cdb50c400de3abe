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
