import { appPaths, type Message, type Notice } from '@hereabouts/contract';
import { sql } from 'kysely';
import { compileOnce } from '../../core/compile-once';
import type { Context } from '../../core/context';
import { enqueue } from '../../core/jobs';
import { emitToMembers } from '../../core/live';
import { Refusal } from '../../core/refusal';
import { canSeeQuote } from '../access/messages';
import { pushNotice } from '../notices/push';
import { audienceOf, LISTENER } from './audience';
import { messageJson, withoutQuote } from './message-view';
import { previewOf } from './preview';

function noticeOf({ conversationId, sender, text }: Message, eventTitle?: string): Notice {
  const words = text ? previewOf(text) : 'Photo';
  return {
    kind: 'message',
    title: eventTitle ?? sender.displayName,
    body: eventTitle ? `${sender.displayName}: ${words}` : words,
    path: appPaths.chat(conversationId),
  };
}

async function pushMessage(tx: Context, message: Message, audience: string[]): Promise<void> {
  const userIds = audience.filter((id) => id !== message.senderId);
  if (userIds.length === 0) return;

  const event = await tx.db
    .selectFrom('conversations')
    .innerJoin('events', 'events.id', 'conversations.eventId')
    .select(['events.id', 'events.title'])
    .where('conversations.id', '=', message.conversationId)
    .executeTakeFirst();
  const notice = noticeOf(message, event?.title);
  await enqueue(tx, pushNotice, [{ userIds, notice, eventId: event?.id }]);
}

const selectDelivery = compileOnce((db, { messageId }: { messageId: string }) =>
  db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .select([
      messageJson.as('message'),
      audienceOf('messages.senderId').as('audience'),
      audienceOf('messages.senderId', sql`not ${canSeeQuote(LISTENER)}`).as('deniedQuote'),
    ])
    .where('messages.id', '=', messageId),
);

/** Sends a stored message to all who may see it, and returns it as its sender sees it. */
export async function deliverMessage(tx: Context, messageId: string): Promise<Message> {
  const [delivery] = await selectDelivery(tx.db, { messageId });
  if (!delivery) throw new Refusal('chat_not_available');
  const { message, audience, deniedQuote } = delivery;

  const shownQuote = audience.filter((id) => !deniedQuote.includes(id));
  emitToMembers(tx, shownQuote, 'message:new', message);
  emitToMembers(tx, deniedQuote, 'message:new', withoutQuote(message));
  if (tx.pushSender) await pushMessage(tx, message, audience);

  return deniedQuote.includes(message.senderId) ? withoutQuote(message) : message;
}
