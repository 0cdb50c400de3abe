import type { Context } from '../../core/context';

/** A newcomer can read the whole history, but none of it counts as unread. */
export async function addToEventChat(tx: Context, eventId: string, userId: string): Promise<void> {
  await tx.db
    .insertInto('conversationMembers')
    .columns(['conversationId', 'lastReadSeq', 'userId', 'joinedAt'])
    .expression((eb) =>
      eb
        .selectFrom('conversations')
        .select(['id', 'lastSeq', eb.val(userId).as('userId'), eb.val(tx.now()).as('joinedAt')])
        .where('eventId', '=', eventId),
    )
    .execute();
}

export async function removeFromEventChat(
  tx: Context,
  eventId: string,
  userId: string,
): Promise<void> {
  await tx.db
    .deleteFrom('conversationMembers')
    .using('conversations')
    .whereRef('conversations.id', '=', 'conversationMembers.conversationId')
    .where('conversations.eventId', '=', eventId)
    .where('conversationMembers.userId', '=', userId)
    .execute();
}

export async function createEventChat(tx: Context, eventId: string, hostId: string): Promise<void> {
  await tx.db
    .insertInto('conversations')
    .values({ type: 'event', eventId, createdAt: tx.now() })
    .execute();
  await addToEventChat(tx, eventId, hostId);
}
