import type { Context } from '../../core/context';

/** The id of the one chat between two members. It is made the first time they become friends. */
export async function openDirectChat(
  tx: Context,
  userId: string,
  otherId: string,
): Promise<string> {
  const [firstUserId, secondUserId] = [userId, otherId].sort();
  const { id } = await tx.db
    .insertInto('conversations')
    .values({ type: 'direct', firstUserId, secondUserId, createdAt: tx.now() })
    // Unlike "do nothing", an update returns the row that was already there.
    .onConflict((pair) =>
      pair.columns(['firstUserId', 'secondUserId']).doUpdateSet({ type: 'direct' }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();

  await tx.db
    .insertInto('conversationMembers')
    .values([
      { conversationId: id, userId, joinedAt: tx.now() },
      { conversationId: id, userId: otherId, joinedAt: tx.now() },
    ])
    .onConflict((member) => member.doNothing())
    .execute();
  return id;
}
