import type { api, ReplyOf, ReportCase } from '@hereabouts/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../core/context';
import { memberJson } from '../access/members';
import { QUEUE_HEAD, queueLength } from './queue';

const REPORTS_SHOWN = 20;

/** A condition on a row of `cases`. No one judges themselves, or what they alone reported. */
export function canReview(moderatorId: string): RawBuilder<boolean> {
  return sql`(cases.author_id <> ${moderatorId} and exists (
    select from reports where reports.case_id = cases.id and reports.reporter_id <> ${moderatorId}
  ))`;
}

function latestReports(): RawBuilder<ReportCase['reports']> {
  return sql`(
    select json_agg(json_build_object(
      'id', latest.id,
      'reporter', ${memberJson('reporter')},
      'reason', latest.reason,
      'note', latest.note,
      'createdAt', latest.created_at
    ) order by latest.created_at desc)
    from (
      select * from reports where reports.case_id = head.id
      order by note is null, created_at desc limit ${sql.lit(REPORTS_SHOWN)}
    ) as latest
    join users as reporter on reporter.id = latest.reporter_id
  )`;
}

export async function listCases(
  ctx: Context,
  moderatorId: string,
): Promise<ReplyOf<typeof api.getCases>> {
  const head = ctx.db
    .selectFrom('cases')
    .innerJoin('users as author', 'author.id', 'cases.authorId')
    .select(['cases.id', 'targetType', 'targetId', 'evidence', 'cases.createdAt', queueLength()])
    .select([memberJson('author').as('author'), 'author.underReview as hiddenFromPeople'])
    .where(canReview(moderatorId))
    .orderBy('hiddenFromPeople', 'desc')
    .orderBy('cases.createdAt')
    .limit(QUEUE_HEAD);

  const rows = await ctx.db
    .selectFrom(head.as('head'))
    .select(['id', 'targetType', 'targetId', 'evidence', 'author', 'hiddenFromPeople', 'total'])
    .select([
      latestReports().as('reports'),
      sql<number>`(select count(*) from reports where case_id = head.id)`.as('reportCount'),
    ])
    .orderBy('hiddenFromPeople', 'desc')
    .orderBy('createdAt')
    .execute();
  return { cases: rows.map(({ total, ...reportCase }) => reportCase), total: rows[0]?.total ?? 0 };
}
