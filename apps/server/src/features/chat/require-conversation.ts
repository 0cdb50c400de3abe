import type { ReadOnlyReason } from '@hereabouts/contract';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { canReadConversation, readOnlyReason } from '../access/conversations';

/** Refuses unless the viewer may read the chat. */
export async function requireConversation(
  ctx: Context,
  viewerId: string,
  conversationId: string,
): Promise<{ lastSeq: number; readOnlyReason: ReadOnlyReason | null }> {
  const conversation = await ctx.db
    .selectFrom('conversations')
    .select(['lastSeq', readOnlyReason(ctx.now()).as('readOnlyReason')])
    .where('id', '=', conversationId)
    .where(canReadConversation(viewerId))
    .executeTakeFirst();
  if (!conversation) throw new Refusal('chat_not_available');
  return conversation;
}
