import type { api, ReplyOf } from '@hereabouts/contract';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Context } from '../../core/context';
import { memberJson } from '../access/members';
import { QUEUE_HEAD, queueLength } from './queue';

const ACCENTS = '[\u0300-\u036f]';

/** Without case or accents, so that "zoe" finds "Zoë". */
function folded(text: Expression<string>): RawBuilder<string> {
  return sql`lower(regexp_replace(normalize(${text}, nfd), ${ACCENTS}, '', 'g'))`;
}

export async function listSuspensions(
  ctx: Context,
  nameHolds: string,
): Promise<ReplyOf<typeof api.getSuspensions>> {
  const rows = await ctx.db
    .selectFrom('users')
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('moderationActions')
          .select(['moderatorId', 'moderationActions.createdAt'])
          .whereRef('userId', '=', 'users.id')
          .where('action', '=', 'suspend')
          .orderBy('moderationActions.id', 'desc')
          .limit(1)
          .as('latest'),
      (join) => join.onTrue(),
    )
    .innerJoin('users as moderator', 'moderator.id', 'latest.moderatorId')
    .select([memberJson('users').as('member'), memberJson('moderator').as('moderator')])
    .select(['latest.createdAt', queueLength()])
    .where('users.suspended', '=', true)
    .where('users.deletedAt', 'is', null)
    .where(
      sql<boolean>`strpos(${folded(sql.ref('users.displayName'))}, ${folded(sql.val(nameHolds))}) > 0`,
    )
    .orderBy('latest.createdAt', 'desc')
    .limit(QUEUE_HEAD)
    .execute();

  return {
    suspensions: rows.map(({ member, moderator, createdAt }) => ({
      member,
      moderator,
      suspendedAt: createdAt.toISOString(),
    })),
    total: rows[0]?.total ?? 0,
  };
}
