import type { Message } from '@hereabouts/contract';
import { type RawBuilder, sql } from 'kysely';
import { memberJson } from '../access/members';

function isoTime(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A row of `messages`. Whoever may not see the quoted member gets `withoutQuote` of it. */
export const messageJson = sql<Message>`json_build_object(
  'id', messages.id,
  'conversationId', messages.conversation_id,
  'seq', messages.seq,
  'clientId', messages.client_id,
  'senderId', messages.sender_id,
  'sender', (select ${memberJson('sender')} from users as sender where sender.id = messages.sender_id),
  'text', messages.text,
  'photoUrl', messages.photo_url,
  'photoAspect', messages.photo_aspect,
  'replyToId', messages.reply_to_id,
  'replyPreview', messages.reply_preview,
  'replyTo', (
    select json_build_object(
      'seq', quoted.seq, 'sender', ${memberJson('author')}, 'photoUrl', quoted.photo_url
    )
    from messages as quoted join users as author on author.id = quoted.sender_id
    where quoted.id = messages.reply_to_id and quoted.deleted_at is null
  ),
  'createdAt', ${isoTime('messages.createdAt')},
  'deletedAt', ${isoTime('messages.deletedAt')}
)`;

export function withoutQuote(message: Message): Message {
  return { ...message, replyPreview: null, replyTo: null };
}
