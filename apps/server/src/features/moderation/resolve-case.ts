import { caseActions, type Resolution } from '@hereabouts/contract';
import { type Context, inTransaction } from '../../core/context';
import { invalidField, Refusal } from '../../core/refusal';
import type { CaseRow } from '../../core/tables/safety';
import { lockMember } from '../access/lock-member';
import { eraseMessage } from '../chat/erase-message';
import { hideEvent } from '../events/close-events';
import { deletePhotos } from '../media/photos';
import { updateAutoHide } from '../safety/auto-hide';
import { canReview } from './case-queue';
import { suspend } from './suspensions';

async function readCase(ctx: Context, moderatorId: string, caseId: string): Promise<CaseRow> {
  const { isReviewable, ...reportCase } = await ctx.db
    .selectFrom('cases')
    .selectAll()
    .select(canReview(moderatorId).as('isReviewable'))
    .where('id', '=', caseId)
    .executeTakeFirstOrThrow(() => new Refusal('case_closed'));
  if (!isReviewable) throw new Refusal('own_case');
  return reportCase;
}

async function closeCase(tx: Context, reportCase: CaseRow, resolution: Resolution): Promise<void> {
  const isDismissed = resolution.action === 'dismiss';
  const { numUpdatedRows: reportCount } = await tx.db
    .updateTable('reports')
    .set({ state: isDismissed ? 'dismissed' : 'actioned' })
    .where('caseId', '=', reportCase.id)
    .executeTakeFirst();
  // Another moderator, or another reporter, may have held the lock first.
  if (!reportCount) throw new Refusal('case_closed');
  if (isDismissed && reportCount > resolution.reportCount) throw new Refusal('case_changed');

  await tx.db.deleteFrom('cases').where('id', '=', reportCase.id).execute();
  await deletePhotos(tx, reportCase.evidence.photoUrls);
  await updateAutoHide(tx, reportCase.authorId);
}

export async function resolveCase(
  ctx: Context,
  moderatorId: string,
  caseId: string,
  resolution: Resolution,
): Promise<void> {
  const { action } = resolution;
  const reportCase = await readCase(ctx, moderatorId, caseId);
  const { authorId, targetType, targetId } = reportCase;

  await inTransaction(ctx, async (tx) => {
    const { deletedAt } = await lockMember(tx, authorId);
    if (!caseActions(targetType, { deleted: deletedAt !== null }).includes(action)) {
      throw invalidField('action', 'That can’t be done in this case');
    }

    await closeCase(tx, reportCase, resolution);
    await tx.db
      .insertInto('moderationActions')
      .values({ moderatorId, action, userId: authorId, targetId, createdAt: tx.now() })
      .execute();
    if (action === 'dismiss') return;

    if (action === 'suspend') await suspend(tx, authorId);
    // Also for a suspension, so that lifting it does not bring back what caused it.
    if (targetType === 'event') await hideEvent(tx, targetId);
    if (targetType === 'message') await eraseMessage(tx, targetId);
  });
}
