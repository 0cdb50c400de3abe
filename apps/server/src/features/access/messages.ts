import { type RawBuilder, sql } from 'kysely';
import { canSeeMember, type MemberId } from './members';

/** A condition on a row of `messages`. It holds for one that quotes nothing. */
export function canSeeQuote(viewerId: MemberId): RawBuilder<boolean> {
  return sql`(messages.reply_to_id is null or (
    select ${canSeeMember(viewerId, 'quoted.senderId')}
    from messages as quoted where quoted.id = messages.reply_to_id
  ))`;
}
