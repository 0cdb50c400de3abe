import {
  ageAt,
  PEOPLE_LIMITS,
  type PeoplePage,
  type PeopleQuery,
  type Person,
  roundedDistanceKm,
} from '@hereabouts/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { toPage } from '../../core/paging';
import type { Viewer } from '../../core/sessions';
import { isAnyOf } from '../../core/sql';
import { mutualFriendCount } from '../access/friends';
import { interestsSharedWith, memberJson } from '../access/members';
import { countPeople, isBoosted, rankPeople } from './ranking';

const { pageSize, freeRows, lockedCount } = PEOPLE_LIMITS;

async function readPeople(ctx: Context, viewer: Viewer, userIds: string[]): Promise<Person[]> {
  const now = ctx.now();
  const rows = await ctx.db
    .selectFrom('users')
    .innerJoin('presence', 'presence.userId', 'users.id')
    .select(['presence.birthDate', 'presence.position', 'users.hideDistance'])
    .select([
      memberJson('users').as('member'),
      mutualFriendCount(viewer.id, 'users.id').as('mutualFriendCount'),
      sql<boolean>`${isBoosted(now)} is true`.as('boosted'),
      interestsSharedWith(viewer.id).as('sharedInterests'),
    ])
    .where(isAnyOf('users.id', userIds))
    .orderBy(sql`array_position(${userIds}::uuid[], users.id)`)
    .execute();

  return rows.map((row) => ({
    ...row.member,
    age: ageAt(row.birthDate, now),
    distanceKm: row.hideDistance ? null : roundedDistanceKm(viewer.position, row.position),
    sharedInterests: row.sharedInterests,
    mutualFriendCount: row.mutualFriendCount,
    boosted: row.boosted,
  }));
}

export async function listPeople(
  ctx: Context,
  viewer: Viewer,
  { offset, ...filters }: PeopleQuery,
): Promise<PeoplePage> {
  const page = { people: [], lockedCount: 0, nextOffset: null, needsLocation: !viewer.position };
  if (!viewer.position) return page;
  const search = { ...filters, viewerId: viewer.id, centre: viewer.position };

  if (viewer.isPremium) {
    const ids = await rankPeople(ctx, search, { offset, limit: pageSize + 1 });
    const { rows, nextOffset } = toPage(ids, { offset, pageSize });
    return { ...page, people: await readPeople(ctx, viewer, rows), nextOffset };
  }

  const [ids, count] = await Promise.all([
    rankPeople(ctx, search, { offset: 0, limit: freeRows }),
    countPeople(ctx, search, freeRows + lockedCount),
  ]);
  const people = await readPeople(ctx, viewer, ids);
  return { ...page, people, lockedCount: Math.max(0, count - freeRows) };
}
