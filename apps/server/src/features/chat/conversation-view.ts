import { CHAT_LIMITS, type Conversation, type Message } from '@hereabouts/contract';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { isShownTo, otherMemberId, readOnlyReason } from '../access/conversations';
import { canSeeMember, memberJson } from '../access/members';
import { messageJson } from './message-view';
import { previewOf } from './preview';

/** `json`, or null where the left join found no row of `table`. */
function ifPresent<Json>(table: string, json: RawBuilder<Json>): RawBuilder<Json | null> {
  return sql`case when ${sql.table(table)}.id is not null then ${json} end`;
}

function toLastMessage(message: Message): Conversation['lastMessage'] {
  const { id, seq, sender, text, photoUrl, deletedAt } = message;
  return { id, seq, sender, text: text && previewOf(text), photoUrl, deletedAt };
}

function unreadCountFor(viewerId: string): RawBuilder<number> {
  return sql`(select count(*) from (
    select from messages
    where messages.conversation_id = conversations.id and messages.seq > own.last_read_seq
      and messages.sender_id <> ${viewerId} and messages.deleted_at is null
      and ${canSeeMember(viewerId, 'messages.senderId')}
    order by messages.seq
    limit ${sql.lit(CHAT_LIMITS.unreadCount)}
  ) as unread)`;
}

async function findConversations(
  ctx: Context,
  viewerId: string,
  where: Expression<SqlBool>,
): Promise<Conversation[]> {
  const rows = await ctx.db
    .selectFrom('conversationMembers as own')
    .innerJoin('conversations', 'conversations.id', 'own.conversationId')
    .leftJoin('events', 'events.id', 'conversations.eventId')
    .leftJoin('users as friend', (join) => join.on('friend.id', '=', otherMemberId(viewerId)))
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('messages')
          .selectAll()
          .whereRef('messages.conversationId', '=', 'conversations.id')
          .where(canSeeMember(viewerId, 'messages.senderId'))
          .orderBy('messages.seq', 'desc')
          .limit(sql.lit(1))
          .as('messages'),
      (join) => join.onTrue(),
    )
    .select(['conversations.id', 'conversations.type', 'conversations.eventId'])
    .select(['events.category', 'own.lastReadSeq'])
    .select([
      sql<string>`coalesce(events.title, friend.display_name)`.as('title'),
      ifPresent('friend', memberJson('friend')).as('member'),
      ifPresent('messages', messageJson).as('last'),
      readOnlyReason(ctx.now()).as('readOnlyReason'),
      unreadCountFor(viewerId).as('unreadCount'),
    ])
    .where('own.userId', '=', viewerId)
    .where(isShownTo(viewerId))
    .where(where)
    .orderBy(sql`greatest(messages.created_at, own.joined_at)`, 'desc')
    .execute();

  return rows.map(({ last, ...conversation }) => ({
    ...conversation,
    lastMessage: last && toLastMessage(last),
    lastMessageAt: last?.createdAt ?? null,
  }));
}

/** A direct chat joins the list with its first message. */
export function listConversations(ctx: Context, viewerId: string): Promise<Conversation[]> {
  const isListed = sql<boolean>`(conversations.type = 'event' or conversations.last_seq > 0)`;
  return findConversations(ctx, viewerId, isListed);
}

export async function readConversation(
  ctx: Context,
  viewerId: string,
  id: string,
): Promise<Conversation> {
  const [conversation] = await findConversations(ctx, viewerId, sql`conversations.id = ${id}`);
  if (!conversation) throw new Refusal('chat_not_available');
  return conversation;
}
