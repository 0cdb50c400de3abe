import { type RawBuilder, sql } from 'kysely';
import type { MemberId } from './members';

/** A condition on a row of `conversations`. */
export function canReadConversation(viewerId: MemberId): RawBuilder<boolean> {
  return sql`exists (
    select from conversation_members as reader
    where reader.conversation_id = conversations.id and reader.user_id = ${viewerId}
  )`;
}
