import { type Context, inTransaction } from '../../core/context';
import { closeSockets, memberRoom } from '../../core/live';
import { hideHostedEvents } from '../events/close-events';
import { releaseSeats } from '../joining/release-seats';
import { announceMember } from '../safety/announce-member';

export async function suspend(tx: Context, userId: string): Promise<void> {
  await tx.db.updateTable('users').set({ suspended: true }).where('id', '=', userId).execute();
  await announceMember(tx, userId);
  await releaseSeats(tx, userId);
  await hideHostedEvents(tx, userId);
  closeSockets(tx, memberRoom(userId));
}

export function liftSuspension(ctx: Context, moderatorId: string, userId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { numUpdatedRows: wasSuspended } = await tx.db
      .updateTable('users')
      .set({ suspended: false })
      .where('id', '=', userId)
      .where('suspended', '=', true)
      .executeTakeFirst();
    if (!wasSuspended) return;

    const action = 'lift_suspension';
    await tx.db
      .insertInto('moderationActions')
      .values({ moderatorId, action, userId, targetId: userId, createdAt: tx.now() })
      .execute();
    await announceMember(tx, userId);
  });
}
