import { api, PAGE_SIZE } from '@hereabouts/contract';
import { beforeEach, expect, test } from 'vitest';
import { askToBeFriends } from '../../support/people';
import { setUpWorld } from '../world';

const world = setUpWorld();
let sam, crowd;

beforeEach(async () => {
  sam = await world.member();
  crowd = await world.members(PAGE_SIZE + 1);
});

test.each([
  ['friends', api.getFriends, (other) => other.befriend(sam)],
  ['requests', api.getFriendRequests, (other) => askToBeFriends(other, sam)],
  ['blocked', api.getBlocked, (other) => sam.block(other)],
])('the %s list goes on to a second page, and misses no one', async (list, route, add) => {
  await Promise.all(crowd.map(add));

  const first = await sam.call(route);
  const second = await sam.call(route, { query: { offset: first.nextOffset } });

  const listedIds = [...first[list], ...second[list]].map(({ member }) => member.id);
  expect(listedIds.sort()).toEqual(crowd.map(({ id }) => id).sort());
  expect(second.nextOffset).toBeNull();
});

test('requests are counted beyond the first page', async () => {
  await Promise.all(crowd.map((other) => askToBeFriends(other, sam)));

  expect(await sam.call(api.getFriendCounts)).toMatchObject({ receivedCount: crowd.length });
});
