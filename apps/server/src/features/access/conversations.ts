import { CHAT_LIMITS, type ReadOnlyReason } from '@hereabouts/contract';
import { subHours } from 'date-fns';
import { type RawBuilder, sql } from 'kysely';
import { canSeeMember, hasNoBlockWith, isFriendOf } from './members';

// Each of these is about a row of `conversations`.

/** The other member of a direct chat, and null in an event's. */
export function otherMemberId(viewerId: string): RawBuilder<string | null> {
  return sql`case conversations.first_user_id
    when ${viewerId} then conversations.second_user_id else conversations.first_user_id
  end`;
}

/** A block hides a direct chat, and also the chats of the past events that the other one hosted. */
export function isShownTo(viewerId: string): RawBuilder<boolean> {
  return sql`case conversations.type
    when 'event' then (
      select ${hasNoBlockWith(viewerId, 'hosted.hostId')}
      from events as hosted where hosted.id = conversations.event_id
    )
    else (
      select ${canSeeMember(viewerId, 'other.id')}
      from (select ${otherMemberId(viewerId)} as id) as other
    )
  end`;
}

export function canReadConversation(viewerId: string): RawBuilder<boolean> {
  return sql`(exists (
    select from conversation_members as reader
    where reader.conversation_id = conversations.id and reader.user_id = ${viewerId}
  ) and ${isShownTo(viewerId)})`;
}

/** Null while the chat takes messages. */
export function readOnlyReason(now: Date): RawBuilder<ReadOnlyReason | null> {
  const closedIfOverBy = subHours(now, CHAT_LIMITS.openDaysAfterEnd * 24);
  return sql`case
    when conversations.type = 'event' then (
      select case
        when hosted.status in ('cancelled', 'hidden') then hosted.status
        when hosted.finish_at <= ${closedIfOverBy} then 'ended'
      end
      from events as hosted where hosted.id = conversations.event_id
    )
    when ${isFriendOf(sql.ref('conversations.firstUserId'), 'conversations.secondUserId')} then null
    when exists (
      select from users as gone
      where gone.id in (conversations.first_user_id, conversations.second_user_id)
        and gone.deleted_at is not null
    ) then 'deleted'
    else 'unfriended'
  end`;
}
