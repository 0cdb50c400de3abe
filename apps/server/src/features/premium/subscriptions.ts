import { subDays } from 'date-fns';
import { type Context, inTransaction } from '../../core/context';
import { enqueue, type Job } from '../../core/jobs';
import { emitToMembers } from '../../core/live';
import type { Subscription } from '../../core/outside/receipt-verifier';
import { Refusal } from '../../core/refusal';
import { lockMember } from '../access/lock-member';

/** A store keeps trying a failed payment, so a lapsed subscription may come back for this long. */
const BILLING_RETRY_DAYS = 60;

interface Holder {
  userId: string;
  receipt: string;
}

/** The only writer of `premiumUntil`: the latest end among the member's subscriptions. */
function saveSubscription(
  ctx: Context,
  { userId, receipt }: Holder,
  { id, expiresAt }: Subscription,
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { deletedAt } = await lockMember(tx, userId);
    if (deletedAt) throw new Refusal('signed_out');

    const saved = await tx.db
      .insertInto('subscriptions')
      .values({ id, userId, receipt, expiresAt })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet({ receipt, expiresAt })
          .where('subscriptions.userId', '=', userId),
      )
      .returning('id')
      .executeTakeFirst();
    if (!saved) throw new Refusal('receipt_in_use');

    const latestEnd = tx.db
      .selectFrom('subscriptions')
      .select((eb) => eb.fn.max('expiresAt').as('expiresAt'))
      .where('userId', '=', userId);
    const { numUpdatedRows } = await tx.db
      .updateTable('users')
      .set({ premiumUntil: latestEnd })
      .where('id', '=', userId)
      .where('premiumUntil', 'is distinct from', latestEnd)
      .executeTakeFirst();
    if (numUpdatedRows > 0) emitToMembers(tx, [userId], 'me:update', {});
  });
}

export async function redeemReceipt(ctx: Context, holder: Holder): Promise<void> {
  if (!ctx.receiptVerifier) throw new Refusal('not_on_sale');
  const subscription = await ctx.receiptVerifier.verify(holder.receipt);
  if (!subscription) throw new Refusal('receipt_unknown');
  await saveSubscription(ctx, holder, subscription);
}

export const recheckSubscription: Job<{ id: string }> = {
  name: 'recheck-subscription',
  async run(ctx, { id }) {
    const holder = await ctx.db
      .selectFrom('subscriptions')
      .select(['userId', 'receipt'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!holder) return;
    const subscription = await ctx.receiptVerifier?.verify(holder.receipt);
    if (subscription) await saveSubscription(ctx, holder, subscription);
  },
};

/** Finds the renewals and refunds that no app reported. */
export const recheckAllSubscriptions: Job<void> = {
  name: 'recheck-all-subscriptions',
  schedule: '20 4 * * *',
  async run(ctx) {
    const subscriptions = await ctx.db
      .selectFrom('subscriptions')
      .select('id')
      .where('expiresAt', '>', subDays(ctx.now(), BILLING_RETRY_DAYS))
      .execute();
    await enqueue(ctx, recheckSubscription, subscriptions);
  },
};
