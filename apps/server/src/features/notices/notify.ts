import type { Notice } from '@hereabouts/contract';
import type { Context } from '../../core/context';
import { enqueue } from '../../core/jobs';
import { emitToMembers } from '../../core/live';
import { isAnyOf } from '../../core/sql';
import { hasNoBlockWith } from '../access/members';
import { emailNotice, isEmailed } from './email';
import { pushNotice } from './push';

interface Cause {
  /** The member who did it. They are not told, nor is anyone on either side of a block with them. */
  actorId?: string;
  /** The event that it concerns, which may let a push through sleep mode. */
  eventId?: string;
}

async function findReachable(
  ctx: Context,
  userIds: string[],
  { actorId }: Cause,
): Promise<string[]> {
  let members = ctx.db
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('id', userIds))
    .where('suspended', '=', false)
    .where('deletedAt', 'is', null);
  if (actorId)
    members = members.where('id', '<>', actorId).where(hasNoBlockWith(actorId, 'users.id'));
  return (await members.execute()).map(({ id }) => id);
}

/** The one way to tell members something. Call it in the transaction that makes the change. */
export async function notify(
  tx: Context,
  userIds: string[],
  notice: Notice,
  cause: Cause = {},
): Promise<void> {
  const recipientIds = await findReachable(tx, userIds, cause);
  if (recipientIds.length === 0) return;

  emitToMembers(tx, recipientIds, 'notice', notice);
  if (tx.pushSender) {
    await enqueue(tx, pushNotice, [{ userIds: recipientIds, notice, eventId: cause.eventId }]);
  }
  if (isEmailed(notice)) {
    await enqueue(
      tx,
      emailNotice,
      recipientIds.map((userId) => ({ userId, notice })),
    );
  }
}
