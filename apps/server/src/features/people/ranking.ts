import { PEOPLE_LIMITS, type PeopleQuery, type Point } from '@hereabouts/contract';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../core/context';
import type { Tables } from '../../core/tables';
import { canSeeMember } from '../access/members';
import { isListedInPeople } from '../access/people';
import { haversineFrom, isWithinKm } from './distance';

/** In a city a small circle fills the page, and costs a hundredth of sorting everyone in range. */
const TRIAL_RADII_KM = [1, 3, 9];

export interface Search extends PeopleQuery {
  viewerId: string;
  centre: Point;
  limit: number;
}

/** A condition on a row of `users`. A boost stops early if Premium lapses. */
export function isBoosted(now: Date): RawBuilder<boolean> {
  return sql`(users.boosted_until > ${now} and users.premium_until > ${now})`;
}

function lastBirthDateAged(age: number, now: Date): RawBuilder<string> {
  return sql`(${now.toISOString()}::date - make_interval(years => ${age}))::date`;
}

function matchesWithin(
  ctx: Context,
  { viewerId, centre, minAge, maxAge, interests }: Search,
  radiusKm: number,
): SelectQueryBuilder<Tables, 'presence', { userId: string }> {
  const now = ctx.now();
  let matches = ctx.db
    .selectFrom('presence')
    .select('presence.userId')
    .where('presence.birthDate', '<=', lastBirthDateAged(minAge, now));
  if (maxAge < PEOPLE_LIMITS.age.max)
    matches = matches.where('presence.birthDate', '>', lastBirthDateAged(maxAge + 1, now));
  if (interests.length > 0)
    matches = matches.where(sql<boolean>`presence.interests && ${interests}`);

  return matches
    .where('presence.userId', '<>', viewerId)
    .where(isListedInPeople(now))
    .where(canSeeMember(viewerId, 'presence.userId'))
    .where(isWithinKm(centre, radiusKm))
    .orderBy(haversineFrom(centre))
    .orderBy('presence.userId');
}

async function findBoosted(ctx: Context, search: Search): Promise<string[]> {
  const rows = await matchesWithin(ctx, search, search.distanceKm)
    .innerJoin('users', 'users.id', 'presence.userId')
    .where(isBoosted(ctx.now()))
    .execute();
  return rows.map(({ userId }) => userId);
}

async function findNearest(ctx: Context, search: Search, exceptIds: string[]): Promise<string[]> {
  async function findWithin(radiusKm: number): Promise<string[]> {
    const rows = await matchesWithin(ctx, search, radiusKm)
      .where(sql<boolean>`presence.user_id <> all(${exceptIds})`)
      .offset(search.offset)
      .limit(search.limit)
      .execute();
    return rows.map(({ userId }) => userId);
  }

  for (const radiusKm of TRIAL_RADII_KM.filter((km) => km * 2 < search.distanceKm)) {
    const ids = await findWithin(radiusKm);
    if (ids.length === search.limit) return ids;
  }
  return findWithin(search.distanceKm);
}

/** One stretch of the list, as member ids: boosted first, then nearest. */
export async function rankPeople(ctx: Context, search: Search): Promise<string[]> {
  const allBoosted = await findBoosted(ctx, search);
  const boosted = allBoosted.slice(search.offset, search.offset + search.limit);
  const rest = {
    ...search,
    offset: Math.max(0, search.offset - allBoosted.length),
    limit: search.limit - boosted.length,
  };
  return [...boosted, ...(await findNearest(ctx, rest, allBoosted))];
}
