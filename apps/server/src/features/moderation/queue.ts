import { type AliasedRawBuilder, sql } from 'kysely';

/** A queue is worked from its head, so it has no pages: what is resolved makes room. */
export const QUEUE_HEAD = 30;

/** How long the whole queue is, as a column of each of its rows. */
export function queueLength(): AliasedRawBuilder<number, 'total'> {
  return sql<number>`count(*) over ()`.as('total');
}
