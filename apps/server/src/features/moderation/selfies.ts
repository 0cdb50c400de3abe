import { type api, appPaths, type Notice, type ReplyOf, type Verdict } from '@hereabouts/contract';
import type { NotNull } from 'kysely';
import { type Context, inTransaction } from '../../core/context';
import { emitToMembers } from '../../core/live';
import { Refusal } from '../../core/refusal';
import { memberJson } from '../access/members';
import { deletePhotos } from '../media/photos';
import { notify } from '../notices/notify';
import { QUEUE_HEAD, queueLength } from './queue';

const VERDICT_NOTICES: Record<Verdict, Notice> = {
  approved: {
    kind: 'verification_approved',
    title: 'Your selfie was approved',
    body: 'The verified badge now shows beside your name.',
    path: appPaths.verification,
  },
  rejected: {
    kind: 'verification_rejected',
    title: 'Your selfie wasn’t approved',
    body: 'You can try again with a new pose.',
    path: appPaths.verification,
  },
};

export async function listVerifications(
  ctx: Context,
  moderatorId: string,
): Promise<ReplyOf<typeof api.getVerifications>> {
  const rows = await ctx.db
    .selectFrom('verificationRequests as request')
    .innerJoin('users', 'users.id', 'request.userId')
    .select(['request.id', 'selfieUrl', 'poseCode', 'request.createdAt', 'users.photoUrls'])
    .select([memberJson('users').as('member'), queueLength()])
    .where('request.state', '=', 'pending')
    .where('users.id', '<>', moderatorId)
    .orderBy('request.createdAt')
    .limit(QUEUE_HEAD)
    .$narrowType<{ selfieUrl: NotNull }>()
    .execute();

  return {
    requests: rows.map(({ total, ...row }) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    total: rows[0]?.total ?? 0,
  };
}

export async function reviewVerification(
  ctx: Context,
  moderatorId: string,
  requestId: string,
  verdict: Verdict,
): Promise<void> {
  const request = await ctx.db
    .selectFrom('verificationRequests')
    .select(['userId', 'selfieUrl'])
    .where('id', '=', requestId)
    .executeTakeFirst();
  if (!request?.selfieUrl) throw new Refusal('case_closed');
  const { userId, selfieUrl } = request;
  if (userId === moderatorId) throw new Refusal('own_case');

  await inTransaction(ctx, async (tx) => {
    // The member's row comes first, so this waits for a change of photo that withdraws the request.
    await tx.db
      .updateTable('users')
      .set({ verification: verdict === 'approved' ? 'verified' : 'rejected' })
      .where('id', '=', userId)
      .execute();
    const { numUpdatedRows: wasPending } = await tx.db
      .updateTable('verificationRequests')
      .set({ state: verdict, reviewedBy: moderatorId, selfieUrl: null })
      .where('id', '=', requestId)
      .where('state', '=', 'pending')
      .executeTakeFirst();
    if (!wasPending) throw new Refusal('case_closed');

    await deletePhotos(tx, [selfieUrl]);
    emitToMembers(tx, [userId], 'me:update', {});
    await notify(tx, [userId], VERDICT_NOTICES[verdict]);
  });
}
