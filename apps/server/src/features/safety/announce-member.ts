import type { Context } from '../../core/context';
import { emitToMembers } from '../../core/live';

/**
 * Has the member's friends, and all who share a chat with them, drop what they have cached.
 * Call it before their seats and friendships go.
 */
export async function announceMember(tx: Context, userId: string): Promise<void> {
  const acquaintances = await tx.db
    .selectFrom('conversationMembers as own')
    .innerJoin('conversationMembers as other', 'other.conversationId', 'own.conversationId')
    .select('other.userId as id')
    .where('own.userId', '=', userId)
    .where('other.userId', '<>', userId)
    .union(tx.db.selectFrom('friendships').select('friendId as id').where('userId', '=', userId))
    .execute();
  emitToMembers(
    tx,
    acquaintances.map(({ id }) => id),
    'visibility:update',
    {},
  );
}
