import { sql } from 'kysely';
import { type Context, inTransaction } from '../../core/context';
import { emitToMembers } from '../../core/live';
import { Refusal } from '../../core/refusal';
import { deletePhotos } from '../media/photos';
import { audienceOf } from './audience';

const NO_PHOTO = { photoUrl: null, photoAspect: null };
const NO_CONTENT = { ...NO_PHOTO, text: null, replyToId: null, replyPreview: null };

/** Erases a message's text and photo, and the previews that quote it. Repeating it is harmless. */
export async function eraseMessage(tx: Context, messageId: string): Promise<void> {
  const message = await tx.db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .select(['conversationId', 'photoUrl', audienceOf('messages.senderId').as('audience')])
    .where('messages.id', '=', messageId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate('messages')
    .executeTakeFirst();
  if (!message) return;

  const deletedAt = tx.now();
  const messages = tx.db.updateTable('messages');
  await messages
    .set({ ...NO_CONTENT, deletedAt })
    .where('id', '=', messageId)
    .execute();
  await messages.set({ replyPreview: null }).where('replyToId', '=', messageId).execute();
  if (message.photoUrl) await deletePhotos(tx, [message.photoUrl]);

  emitToMembers(tx, message.audience, 'message:deleted', {
    conversationId: message.conversationId,
    messageId,
    deletedAt: deletedAt.toISOString(),
  });
}

/** A member's words stay theirs to take back, also in a chat that has closed or that they left. */
export function deleteOwnMessage(ctx: Context, userId: string, messageId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const own = await tx.db
      .selectFrom('messages')
      .select('id')
      .where('id', '=', messageId)
      .where('senderId', '=', userId)
      .executeTakeFirst();
    if (!own) throw new Refusal('not_found');
    await eraseMessage(tx, messageId);
  });
}

/** For a deleted account. Its text stays, and a message that was only a photo reads as deleted. */
export async function erasePhotosSentBy(tx: Context, userId: string): Promise<void> {
  const isTheirPhoto = sql<boolean>`sender_id = ${userId} and photo_url is not null`;
  const photos = await tx.db
    .selectFrom('messages')
    .select('photoUrl')
    .where(isTheirPhoto)
    .$narrowType<{ photoUrl: string }>()
    .execute();

  const messages = tx.db.updateTable('messages').where(isTheirPhoto);
  await messages
    .set({ ...NO_CONTENT, deletedAt: tx.now() })
    .where('text', 'is', null)
    .execute();
  await messages.set(NO_PHOTO).execute();
  await deletePhotos(
    tx,
    photos.map(({ photoUrl }) => photoUrl),
  );
}
