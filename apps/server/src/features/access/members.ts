import type { Member } from '@hereabouts/contract';
import { type Expression, type RawBuilder, sql } from 'kysely';

/** A member's id, or a column that holds one: `sql.ref('conversationMembers.userId')`. */
export type MemberId = string | Expression<string>;

/** Neither the viewer nor the member in `column` has blocked the other. */
export function hasNoBlockWith(viewerId: MemberId, column: string): RawBuilder<boolean> {
  const other = sql.ref(column);
  return sql`(
    not exists (select from blocks where blocker_id = ${viewerId} and blocked_id = ${other})
    and not exists (select from blocks where blocked_id = ${viewerId} and blocker_id = ${other})
  )`;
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
