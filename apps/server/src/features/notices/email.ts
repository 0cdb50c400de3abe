import type { Notice } from '@hereabouts/contract';
import type { Job } from '../../core/jobs';

/** What a member must not miss, even with no push. */
const EMAILED_KINDS: Notice['kind'][] = [
  'join_requested',
  'request_approved',
  'removed_from_event',
  'event_changed',
  'event_cancelled',
  'event_hidden',
];

export function isEmailed(notice: Notice): boolean {
  return EMAILED_KINDS.includes(notice.kind);
}

export const emailNotice: Job<{ userId: string; notice: Notice }> = {
  name: 'email-notice',
  async run(ctx, { userId, notice }) {
    const account = await ctx.db
      .selectFrom('users')
      .innerJoin('accounts', 'accounts.id', 'users.authId')
      .select('email')
      .where('users.id', '=', userId)
      .where('emailNotices', '=', true)
      .executeTakeFirst();
    if (!account?.email) return;

    await ctx.mailer.send({
      to: account.email,
      subject: notice.title,
      text:
        `${notice.body}\n\n${ctx.settings.PUBLIC_URL}${notice.path}\n\n` +
        'You can turn these emails off in Hereabouts, under Profile > Settings.\n',
    });
  },
};
