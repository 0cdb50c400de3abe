import { api } from '@hereabouts/contract';
import { beforeEach, expect, test } from 'vitest';
import { askToBeFriends, friendRequestsOf } from '../../support/people';
import { DAY } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let sam;

beforeEach(async () => {
  sam = await world.member();
});

async function askStrangers(member, count) {
  const strangers = await world.members(count);
  return Promise.allSettled(strangers.map((stranger) => askToBeFriends(member, stranger)));
}

const requestsLeftOf = async (member) => (await member.call(api.getFriendCounts)).requestsLeft;

test('the eleventh request in a week is refused with 402', async () => {
  await askStrangers(sam, 10);

  await expect(askToBeFriends(sam, await world.member())).rejects.toMatchObject({
    status: 402,
    code: 'friend_request_limit',
  });
});

test('of fifteen requests sent at once, exactly ten go through', async () => {
  const outcomes = await askStrangers(sam, 15);

  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(10);
});

test('each request comes back seven days after it was sent', async () => {
  await askStrangers(sam, 4);
  await world.advanceClock(3 * DAY);
  await askStrangers(sam, 6);

  await world.advanceClock(4 * DAY);

  expect(await requestsLeftOf(sam)).toBe(4);
});

test.each([
  ['cancelled', (maya) => sam.call(api.cancelFriendRequest, { params: { id: maya.id } })],
  ['declined', (maya) => maya.call(api.declineFriend, { params: { id: sam.id } })],
])('a %s request still counts', async (_, end) => {
  const maya = await world.member();
  await askToBeFriends(sam, maya);

  await end(maya);

  expect(await requestsLeftOf(sam)).toBe(9);
});

test('a member with none left can still answer a request with their own', async () => {
  const maya = await world.member();
  await askStrangers(sam, 10);
  await askToBeFriends(maya, sam);

  expect(await askToBeFriends(sam, maya)).toEqual({ friendship: 'friends' });
});

test('a premium member has no limit', async () => {
  const premium = await world.member({ premium: true });

  await askStrangers(premium, 12);

  expect(await friendRequestsOf(premium, 'sent')).toHaveLength(12);
  expect(await requestsLeftOf(premium)).toBeNull();
});
