import { PEOPLE_LIMITS } from '@hereabouts/contract';
import { subHours } from 'date-fns';
import { type RawBuilder, sql } from 'kysely';

/** A condition on a row of `presence`: its member shows in People to those who may see them. */
export function isListedInPeople(now: Date): RawBuilder<boolean> {
  return sql`(
    presence.active_at > ${subHours(now, PEOPLE_LIMITS.activeHours)}
    and not presence.sleep_mode
    and presence.user_id not in (select id from users where under_review)
  )`;
}
