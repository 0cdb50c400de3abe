import type { Category, Member } from '@hereabouts/contract';
import { type Expression, type RawBuilder, sql } from 'kysely';

/** A member's id, or a column that holds one: `sql.ref('conversationMembers.userId')`. */
export type MemberId = string | Expression<string>;

function blockedEitherWayBy(memberId: MemberId): RawBuilder<string> {
  return sql`(
    select blocked_id from blocks as given where given.blocker_id = ${memberId}
    union all
    select blocker_id from blocks as received where received.blocked_id = ${memberId}
  )`;
}

/** Neither the viewer nor the member in `column` has blocked the other. */
export function hasNoBlockWith(viewerId: MemberId, column: string): RawBuilder<boolean> {
  // The blocks of the one who stays the same are read once, not looked up for every row.
  const [same, varying] =
    typeof viewerId === 'string'
      ? [viewerId, sql.ref(column)]
      : [sql.ref<string>(column), viewerId];
  return sql`((${varying} in ${blockedEitherWayBy(same)}) is not true)`;
}

/** Who may see whom. Every list, count, socket event and notice goes through this. */
export function canSeeMember(viewerId: MemberId, column: string): RawBuilder<boolean> {
  return sql`(
    ${hasNoBlockWith(viewerId, column)}
    and not exists (select from users as barred where barred.id = ${sql.ref(column)} and barred.suspended)
  )`;
}

export function isFriendOf(viewerId: MemberId, column: string): RawBuilder<boolean> {
  return sql`exists (
    select from friendships as mine where mine.user_id = ${viewerId} and mine.friend_id = ${sql.ref(column)}
  )`;
}

/** For a row of `users`, those of its interests that the viewer has too. */
export function interestsSharedWith(viewerId: string): RawBuilder<Category[]> {
  return sql`array(
    select interest from unnest(users.interests) as interest
    where array[interest] <@ (select own.interests from users as own where own.id = ${viewerId})
  )`;
}

/** A row of `users`, joined as `table`, as the `Member` that replies carry. */
export function memberJson(table: string): RawBuilder<Member> {
  const user = sql.table(table);
  return sql`json_build_object(
    'id', ${user}.id,
    'displayName', ${user}.display_name,
    'photoUrl', ${user}.photo_urls[1],
    'verified', ${user}.verification = 'verified',
    'deleted', ${user}.deleted_at is not null
  )`;
}
