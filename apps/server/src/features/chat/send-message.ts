import { type Message, type ParsedPayload, READ_ONLY_WORDS } from '@hereabouts/contract';
import { sql } from 'kysely';
import { type Context, inTransaction } from '../../core/context';
import { invalidField, Refusal } from '../../core/refusal';
import type { Viewer } from '../../core/sessions';
import { canReadConversation, readOnlyReason } from '../access/conversations';
import { attachPhotos, photoIdOf } from '../media/photos';
import { deliverMessage } from './deliver-message';
import { findOwnMessage } from './history';
import { previewOf } from './preview';
import { requireConversation } from './require-conversation';

type Draft = ParsedPayload<'message:send'>;

async function previewOfOriginal(tx: Context, draft: Draft): Promise<string | null> {
  if (!draft.replyToId) return null;
  const original = await tx.db
    .selectFrom('messages')
    .select('text')
    .where('id', '=', draft.replyToId)
    .where('conversationId', '=', draft.conversationId)
    // Deleting the original has to wait, so that it also finds and erases this preview.
    .forShare()
    .executeTakeFirst();
  if (!original) throw invalidField('replyToId', 'That message isn’t in this chat');
  return original.text && previewOf(original.text);
}

/**
 * Checks, numbers and stores a message in one statement, and returns its id if it did.
 * The update locks the conversation until the commit, so messages commit in the order of `seq`.
 */
async function insertMessage(
  tx: Context,
  senderId: string,
  draft: Draft,
): Promise<string | undefined> {
  const { conversationId, clientId, text, photoUrl = null, replyToId = null } = draft;
  const replyPreview = await previewOfOriginal(tx, draft);
  const photoAspect =
    photoUrl && sql`(select width::real / height from photos where id = ${photoIdOf(photoUrl)})`;

  const { rows } = await sql<{ id: string }>`
    with room as (
      update conversations set last_seq = last_seq + 1, last_message_at = ${tx.now()}
      where id = ${conversationId}
        and ${canReadConversation(senderId)}
        and ${readOnlyReason(tx.now())} is null
        and not exists (
          select from messages
          where sender_id = ${senderId} and conversation_id = ${conversationId} and client_id = ${clientId}
        )
      returning id, last_seq, last_message_at
    )
    insert into messages (
      conversation_id, seq, created_at, sender_id, client_id,
      text, photo_url, photo_aspect, reply_to_id, reply_preview
    )
    select id, last_seq, last_message_at, ${senderId}, ${clientId},
      ${text || null}, ${photoUrl}, ${photoAspect}, ${replyToId}, ${replyPreview}
    from room
    on conflict (sender_id, conversation_id, client_id) do nothing
    returning id
  `.execute(tx.db);
  return rows[0]?.id;
}

/** When nothing was stored, this is either a retry or a chat that takes nothing from the sender. */
async function findEarlierOrRefuse(ctx: Context, senderId: string, draft: Draft): Promise<Message> {
  const { conversationId, clientId } = draft;
  const { readOnlyReason: reason } = await requireConversation(ctx, senderId, conversationId);
  const earlier = await findOwnMessage(ctx, { viewerId: senderId, conversationId }, clientId);
  if (earlier) return earlier;
  // Without a reason, the chat has opened to the sender just now, and their next try will do.
  throw reason
    ? new Refusal('chat_read_only', READ_ONLY_WORDS[reason])
    : new Refusal('unavailable');
}

export function sendMessage(ctx: Context, sender: Viewer, draft: Draft): Promise<Message> {
  async function send(tx: Context): Promise<Message> {
    const id = await insertMessage(tx, sender.id, draft);
    if (!id) return findEarlierOrRefuse(tx, sender.id, draft);

    if (draft.photoUrl) {
      const { accountId } = sender;
      await attachPhotos(tx, [draft.photoUrl], { accountId, purpose: 'chat', to: id });
    }
    return deliverMessage(tx, id);
  }

  // A single write needs no transaction, which spares most messages two round trips.
  const isSingleWrite = !draft.photoUrl && !draft.replyToId && !ctx.pushSender;
  return isSingleWrite ? send(ctx) : inTransaction(ctx, send);
}
