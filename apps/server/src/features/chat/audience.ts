import { type Expression, type RawBuilder, sql } from 'kysely';
import { isShownTo } from '../access/conversations';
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
  return sql`to_json(array(
    select listener.user_id from conversation_members as listener
    where listener.conversation_id = conversations.id
      and ${where} and ${isShownTo(LISTENER)} and ${hasNoBlockWith(LISTENER, column)}
  ))`;
}
