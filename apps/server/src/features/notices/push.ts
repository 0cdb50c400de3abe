import type { Notice } from '@hereabouts/contract';
import { addHours } from 'date-fns';
import { type RawBuilder, sql } from 'kysely';
import type { Job } from '../../core/jobs';
import { isAnyOf } from '../../core/sql';

interface Push {
  userIds: string[];
  notice: Notice;
  eventId?: string;
}

/** Sleep mode lets through only what concerns a joined event that starts within the hour. */
function isAwakeFor(eventId: string | undefined, now: Date): RawBuilder<boolean> {
  return sql`(not users.sleep_mode or exists (
    select from participations join events on events.id = participations.event_id
    where events.id = ${eventId ?? null}
      and participations.user_id = users.id
      and participations.state = 'joined'
      and events.start_at between ${now} and ${addHours(now, 1)}
  ))`;
}

export const pushNotice: Job<Push> = {
  name: 'push-notice',
  async run(ctx, { userIds, notice, eventId }) {
    const targets = await ctx.db
      .selectFrom('users')
      .innerJoin('sessions', 'sessions.accountId', 'users.authId')
      .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
      .select(['pushTokens.token', 'pushTokens.platform'])
      .where(isAnyOf('users.id', userIds))
      .where('users.suspended', '=', false)
      .where(isAwakeFor(eventId, ctx.now()))
      .execute();
    if (targets.length > 0) await ctx.pushSender?.send(targets, notice);
  },
};
