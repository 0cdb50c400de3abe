import { PEOPLE_LIMITS, type VisitorsPage } from '@hereabouts/contract';
import { subHours } from 'date-fns';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../core/context';
import type { Job } from '../../core/jobs';
import { readPage } from '../../core/paging';
import type { Viewer } from '../../core/sessions';
import type { Tables } from '../../core/tables';
import { canSeeMember, memberJson } from '../access/members';

const { pageSize, visitDays } = PEOPLE_LIMITS;

export async function recordVisit(ctx: Context, visitor: Viewer, visitedId: string): Promise<void> {
  if (visitedId === visitor.id) return;
  const now = ctx.now();
  await sql`
    insert into profile_visits (visitor_id, visited_id, day, visited_at)
    select id, ${visitedId}, ${now.toISOString()}, ${now} from users
    where id = ${visitor.id} and deleted_at is null and not (sleep_mode and ${visitor.isPremium})
    on conflict (visited_id, day, visitor_id) do update set visited_at = excluded.visited_at
  `.execute(ctx.db);
}

function visitsTo(
  ctx: Context,
  viewerId: string,
  days: number,
): SelectQueryBuilder<Tables, 'profileVisits', object> {
  return ctx.db
    .selectFrom('profileVisits')
    .where('visitedId', '=', viewerId)
    .where('visitedAt', '>', subHours(ctx.now(), days * 24))
    .where(canSeeMember(viewerId, 'profileVisits.visitorId'));
}

export async function listVisitors(
  ctx: Context,
  viewer: Viewer,
  offset: number,
): Promise<VisitorsPage> {
  const { weekCount } = await visitsTo(ctx, viewer.id, 7)
    .select((eb) => eb.fn.count<number>('visitorId').distinct().as('weekCount'))
    .executeTakeFirstOrThrow();
  if (!viewer.isPremium) return { visitors: [], weekCount, nextOffset: null };

  const visits = visitsTo(ctx, viewer.id, visitDays)
    .innerJoin('users', 'users.id', 'visitorId')
    .select([memberJson('users').as('member'), 'visitedAt'])
    .orderBy('visitedAt', 'desc')
    .orderBy('visitorId');
  const { rows, nextOffset } = await readPage(visits, { offset, pageSize });
  const visitors = rows.map((row) => ({ ...row, visitedAt: row.visitedAt.toISOString() }));
  return { visitors, weekCount, nextOffset };
}

export const forgetOldVisits: Job<void> = {
  name: 'forget-old-visits',
  schedule: '10 4 * * *',
  async run(ctx) {
    await ctx.db
      .deleteFrom('profileVisits')
      .where('visitedAt', '<=', subHours(ctx.now(), visitDays * 24))
      .execute();
  },
};
