import type { AckReply, ParsedPayload, ReadMarker } from '@hereabouts/contract';
import { sql } from 'kysely';
import type { Socket } from 'socket.io';
import type { Context } from '../../core/context';
import { emitToRooms, memberRoom, replaceRooms } from '../../core/live';
import type { Viewer } from '../../core/sessions';
import { canSeeMember } from '../access/members';
import { audienceOf, LISTENER } from './audience';
import { requireConversation } from './require-conversation';

const OPEN_CHAT_PREFIX = 'chat:';

/** The sockets on which a member has this chat open. */
function openChatRoom(conversationId: string, userId: string): string {
  return `${OPEN_CHAT_PREFIX}${conversationId}:${userId}`;
}

function findMarkers(
  ctx: Context,
  viewerId: string,
  conversationId: string,
): Promise<ReadMarker[]> {
  return (
    ctx.db
      .selectFrom('conversationMembers')
      .select(['userId', 'lastReadSeq as seq'])
      .where('conversationId', '=', conversationId)
      .where('userId', '<>', viewerId)
      // A newcomer's marker starts at the end, though they have seen nothing yet.
      .where('readAt', 'is not', null)
      .where(canSeeMember(viewerId, 'conversationMembers.userId'))
      .execute()
  );
}

export async function openConversation(
  ctx: Context,
  viewer: Viewer,
  socket: Socket,
  conversationId: string,
): Promise<AckReply<'conversation:join'>> {
  const { lastSeq } = await requireConversation(ctx, viewer.id, conversationId);
  await replaceRooms(socket, OPEN_CHAT_PREFIX, [openChatRoom(conversationId, viewer.id)]);
  const readMarkers = viewer.isPremium ? await findMarkers(ctx, viewer.id, conversationId) : [];
  return { seq: lastSeq, readMarkers };
}

/** The reader's own phones hear of it, and the premium members who have the chat open. */
export async function markRead(
  ctx: Context,
  userId: string,
  { conversationId, seq }: ParsedPayload<'message:read'>,
): Promise<void> {
  const { lastSeq } = await requireConversation(ctx, userId, conversationId);
  const readSeq = Math.min(seq, lastSeq);
  const isPremium = sql<boolean>`exists (
    select from users where users.id = ${LISTENER} and users.premium_until > ${ctx.now()}
  )`;

  const moved = await ctx.db
    .updateTable('conversationMembers as own')
    .from('conversations')
    .set({ lastReadSeq: sql`greatest(own.last_read_seq, ${readSeq})`, readAt: ctx.now() })
    .whereRef('conversations.id', '=', 'own.conversationId')
    .where('own.conversationId', '=', conversationId)
    .where('own.userId', '=', userId)
    .where((eb) => eb('own.lastReadSeq', '<', readSeq).or('own.readAt', 'is', null))
    .returning(['own.lastReadSeq', audienceOf('own.userId', isPremium).as('premiumIds')])
    .executeTakeFirst();
  if (!moved) return;

  const rooms = moved.premiumIds.map((id) => openChatRoom(conversationId, id));
  emitToRooms(ctx, [memberRoom(userId), ...rooms], 'message:read', {
    conversationId,
    userId,
    seq: moved.lastReadSeq,
  });
}
