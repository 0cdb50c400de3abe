import { PEOPLE_LIMITS, type PeopleQuery, type Point } from '@hereabouts/contract';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../core/context';
import { sqlPoint } from '../../core/sql';
import type { Tables } from '../../core/tables';
import { canSeeMember } from '../access/members';
import { isListedInPeople } from '../access/people';
import { isInBoxAround, kmFrom } from './distance';

const { age } = PEOPLE_LIMITS;
const ROUNDING_SLACK_KM = 0.001;

interface Search extends Omit<PeopleQuery, 'offset'> {
  viewerId: string;
  centre: Point;
}

type Matches = SelectQueryBuilder<Tables, 'presence', object>;

/** A condition on a row of `users`. A boost stops early if Premium lapses. */
export function isBoosted(now: Date): RawBuilder<boolean> {
  return sql`(users.boosted_until > ${now} and users.premium_until > ${now})`;
}

/** Written with ranges, as the index is, so that members of other ages are never read. */
function isAged({ minAge, maxAge }: Search, now: Date): RawBuilder<boolean> {
  const yearsAgo = (years: number): RawBuilder<string> =>
    sql`(${now.toISOString()}::date - make_interval(years => ${years}))::date`;
  const bornAfter = maxAge < age.max ? yearsAgo(maxAge + 1) : null;
  return sql`
    daterange(presence.birth_date, presence.birth_date, '[]')
    <@ daterange(${bornAfter}, ${yearsAgo(minAge)}, '(]')
  `;
}

function matching(ctx: Context, search: Search): Matches {
  const { viewerId, centre, distanceKm, minAge, maxAge, interests } = search;
  let matches: Matches = ctx.db
    .selectFrom('presence')
    .where('presence.userId', '<>', viewerId)
    .where(isListedInPeople(ctx.now()))
    .where(canSeeMember(viewerId, 'presence.userId'))
    .where(kmFrom(centre), '<=', distanceKm);
  if (minAge > age.min || maxAge < age.max) matches = matches.where(isAged(search, ctx.now()));
  if (interests.length > 0)
    matches = matches.where(sql<boolean>`presence.interests && ${interests}`);
  return matches;
}

async function idsByDistance(matches: Matches, centre: Point): Promise<string[]> {
  const rows = await matches
    .select('presence.userId')
    .orderBy(kmFrom(centre))
    .orderBy('presence.userId')
    .execute();
  return rows.map(({ userId }) => userId);
}

/**
 * Walks the index outwards until it has met `wanted` matches, so a crowded city costs no more than
 * a village. The index measures degrees, so these are not quite the nearest in kilometres; but the
 * nearest cannot lie beyond the farthest of them, at `reachKm`.
 */
function walkOutwards(
  ctx: Context,
  search: Search,
  wanted: number,
): Promise<{ count: number; reachKm: number | null }> {
  const met = matching(ctx, search)
    .select(kmFrom(search.centre).as('km'))
    .where(isInBoxAround(search.centre, search.distanceKm))
    .orderBy(sql`position <-> ${sqlPoint(search.centre)}`)
    // The planner takes any box to be nearly empty. If it saw the limit, it would read all the box.
    .limit(sql<number>`(select ${wanted}::integer)`);

  return ctx.db
    .selectFrom(met.as('met'))
    .select((eb) => [eb.fn.countAll<number>().as('count'), eb.fn.max('km').as('reachKm')])
    .executeTakeFirstOrThrow();
}

export async function countPeople(ctx: Context, search: Search, upTo: number): Promise<number> {
  return (await walkOutwards(ctx, search, upTo)).count;
}

/** One stretch of the list, as member ids: boosted first, then nearest. */
export async function rankPeople(
  ctx: Context,
  search: Search,
  { offset, limit }: { offset: number; limit: number },
): Promise<string[]> {
  const boosted = matching(ctx, search).where(
    sql<boolean>`presence.user_id = any(array(select id from users where ${isBoosted(ctx.now())}))`,
  );
  const [boostedIds, { reachKm }] = await Promise.all([
    idsByDistance(boosted, search.centre),
    walkOutwards(ctx, search, offset + limit),
  ]);
  if (reachKm === null) return [];

  const first = boostedIds.slice(offset, offset + limit);
  const distanceKm = Math.min(search.distanceKm, reachKm + ROUNDING_SLACK_KM);
  const rest = matching(ctx, { ...search, distanceKm })
    .where(isInBoxAround(search.centre, distanceKm))
    .where(sql<boolean>`presence.user_id <> all(${boostedIds})`)
    .offset(Math.max(0, offset - boostedIds.length))
    .limit(limit - first.length);
  return [...first, ...(await idsByDistance(rest, search.centre))];
}
