import { randomUUID } from 'node:crypto';
import { api } from '@hereabouts/contract';
import { beforeEach, expect, test } from 'vitest';
import { eventWith } from '../../support/chat';
import { friendRequestsOf, openProfile } from '../../support/people';
import { unblock } from '../../support/safety';
import { setUpWorld } from '../world';

const world = setUpWorld();
let member, other;

beforeEach(async () => {
  [member, other] = await world.members(2);
});

async function idsBlockedBy(blocker) {
  return (await blocker.call(api.getBlocked)).blocked.map((block) => block.member.id);
}

test('only the blocker has the block on their list, once however often they block', async () => {
  await member.block(other);
  await member.block(other);

  expect([await idsBlockedBy(member), await idsBlockedBy(other)]).toEqual([[other.id], []]);
});

test('both apps are told to drop what they have cached', async () => {
  const sockets = await Promise.all([member.connect(), other.connect()]);

  await member.block(other);

  for (const socket of sockets) expect(await socket.received('visibility:update')).toHaveLength(1);
});

test('a member cannot block themselves', async () => {
  await expect(member.block(member)).rejects.toMatchObject({ code: 'not_yourself' });
});

test('blocking an unknown member is refused', async () => {
  await expect(member.block({ id: randomUUID() })).rejects.toMatchObject({
    code: 'member_not_available',
  });
});

test('a block takes each out of the other’s events', async () => {
  const mine = await eventWith(member, other);
  const theirs = await eventWith(other, member);

  await member.block(other);

  expect((await member.getEvent(mine)).participantCount).toBe(1);
  expect((await other.getEvent(theirs)).participantCount).toBe(1);
});

test('a block cancels a request to join', async () => {
  const event = await member.createEvent({ visibility: 'private' });
  await other.join(event);

  await member.block(other);

  expect((await member.getEvent(event)).pendingRequestCount).toBe(0);
});

test('a blocked member cannot join the blocker’s event', async () => {
  const event = await member.createEvent();
  await member.block(other);

  await expect(other.join(event)).rejects.toMatchObject({ code: 'event_not_available' });
});

test('a blocked member cannot send a friend request', async () => {
  await member.block(other);

  await expect(other.befriend(member)).rejects.toMatchObject({ code: 'member_not_available' });
});

test('a join at the moment of a block keeps no seat', async () => {
  const event = await member.createEvent();
  const guests = await world.members(8);

  await Promise.all(
    guests.flatMap((guest) => [guest.join(event).catch(() => null), member.block(guest)]),
  );

  expect((await member.getEvent(event)).participantCount).toBe(1);
});

test('two members can block each other at the same moment', async () => {
  await eventWith(member, other);
  await eventWith(other, member);

  await Promise.all([member.block(other), other.block(member)]);

  expect([await idsBlockedBy(member), await idsBlockedBy(other)]).toEqual([
    [other.id],
    [member.id],
  ]);
});

test('unblocking shows the profile again, and restores no friendship or seat', async () => {
  await member.befriend(other);
  await eventWith(other, member);
  await member.block(other);

  await unblock(member, other);

  expect(await openProfile(member, other)).toMatchObject({
    friendship: 'none',
    events: [{ participation: 'left' }],
  });
});

test('unblocking restores no friend request', async () => {
  await other.call(api.requestFriend, { body: { userId: member.id } });
  await member.block(other);

  await unblock(member, other);

  expect(await friendRequestsOf(member, 'received')).toEqual([]);
});

test('the blocked member cannot lift the block', async () => {
  await member.block(other);

  await unblock(other, member);

  await expect(openProfile(other, member)).rejects.toMatchObject({ status: 404 });
});
