import { type Expression, type RawBuilder, sql } from 'kysely';
import { hasNoBlockWith } from '../access/members';

/** Stands for each member of the chat in the `where` of `audienceOf`. */
export const LISTENER = sql.ref<string>('listener.userId');

/**
 * For a row of `conversations`, the ids of those who may hear of what the member in `column` does.
 * It is read each time, so that a removal or a block takes effect at once.
 */
export function audienceOf(
  column: string,
  where: Expression<boolean> = sql`true`,
): RawBuilder<string[]> {
  // A block with the host hides the chat. Naming the host out here reads their blocks only once.
  return sql`(
    select to_json(array(
      select listener.user_id from conversation_members as listener
      where listener.conversation_id = conversations.id and ${where}
        and ${hasNoBlockWith(LISTENER, column)} and ${hasNoBlockWith(LISTENER, 'host.id')}
    ))
    from (select (select host_id from events where id = conversations.event_id) as id) as host
  )`;
}
