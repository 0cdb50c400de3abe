import { type api, PAGE_SIZE, type ReplyOf } from '@hereabouts/contract';
import { type Context, inTransaction } from '../../core/context';
import { emitToMembers } from '../../core/live';
import { readPage } from '../../core/paging';
import { Refusal } from '../../core/refusal';
import { lockMembers } from '../access/lock-member';
import { memberJson } from '../access/members';
import { endFriendship } from '../friends/end-friendships';
import { releaseSeats } from '../joining/release-seats';

export async function block(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockedId === blockerId) throw new Refusal('not_yourself');

  await inTransaction(ctx, async (tx) => {
    // Being blocked does not keep a member from blocking back, so visibility is not asked here.
    const pair = await lockMembers(tx, [blockerId, blockedId]);
    if (pair.length < 2) throw new Refusal('member_not_available');

    const { numInsertedOrUpdatedRows: isNew } = await tx.db
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: tx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    if (!isNew) return;

    await releaseSeats(tx, blockerId, { hostId: blockedId });
    await releaseSeats(tx, blockedId, { hostId: blockerId });
    await endFriendship(tx, blockerId, blockedId);
    emitToMembers(tx, [blockerId, blockedId], 'visibility:update', {});
  });
}

export async function unblock(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .executeTakeFirst();
  if (numDeletedRows) emitToMembers(ctx, [blockerId, blockedId], 'visibility:update', {});
}

export async function listBlocked(
  ctx: Context,
  blockerId: string,
  offset: number,
): Promise<ReplyOf<typeof api.getBlocked>> {
  const blocked = ctx.db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select([memberJson('users').as('member'), 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .where('users.deletedAt', 'is', null)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('users.id');
  const { rows, nextOffset } = await readPage(blocked, { offset, pageSize: PAGE_SIZE });

  return {
    // The block hides their photos too.
    blocked: rows.map(({ member, createdAt }) => ({
      member: { ...member, photoUrl: null },
      blockedAt: createdAt.toISOString(),
    })),
    nextOffset,
  };
}
