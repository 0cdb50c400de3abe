import { randomUUID } from 'node:crypto';
import { api } from '@hereabouts/contract';
import { beforeEach, expect, test } from 'vitest';
import { birthDateAged, openProfile, setUserColumns } from '../../support/people';
import { DAY, HOUR } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let viewer, maya;

beforeEach(async () => {
  viewer = await world.member();
  maya = await world.member({
    displayName: 'Maya',
    birthDate: birthDateAged(29),
    email: 'maya@example.com',
  });
});

async function eventTitlesOf(member) {
  const { events } = await openProfile(viewer, member);
  return events.map(({ title }) => title);
}

test('a profile has the photos, name, age, bio and interests', async () => {
  const photoUrls = [await maya.upload('profile'), await maya.upload('profile')];
  const fields = { photoUrls, bio: 'New in town', interests: ['nightlife'] };
  await maya.updateMe(fields);

  expect(await openProfile(viewer, maya)).toMatchObject({
    displayName: 'Maya',
    age: 29,
    ...fields,
  });
});

test('a profile holds no coordinates, birth date or email', async () => {
  const profile = JSON.stringify(await openProfile(viewer, maya));

  expect(profile).not.toMatch(/41\.8|87\.6|-01-01|example\.com/);
});

test('mutual friends are those of both members', async () => {
  const [shared, onlyMine, onlyHers] = await world.members(3);
  for (const friend of [shared, onlyMine]) await viewer.befriend(friend);
  for (const friend of [shared, onlyHers]) await maya.befriend(friend);

  expect((await openProfile(viewer, maya)).mutualFriends).toMatchObject([{ id: shared.id }]);
});

test('a member can open their own profile, which has no mutual friends', async () => {
  await maya.befriend(viewer);

  expect(await openProfile(maya, maya)).toMatchObject({ displayName: 'Maya', mutualFriends: [] });
});

test('a profile lists the public events that its member hosts, soonest first', async () => {
  await maya.createEvent({ title: 'Later', startAt: world.timeIn(2 * DAY) });
  await maya.createEvent({ title: 'Sooner' });

  expect(await eventTitlesOf(maya)).toEqual(['Sooner', 'Later']);
});

test.each([
  ['is private', () => maya.createEvent({ visibility: 'private' })],
  ['is cancelled', async () => maya.cancelEvent(await maya.createEvent())],
  ['has ended', () => maya.createEvent().then(() => world.advanceClock(6 * HOUR))],
  ['its member only attends', async () => maya.join(await viewer.createEvent())],
])('a profile leaves out an event that %s', async (_, arrange) => {
  await arrange();

  expect(await eventTitlesOf(maya)).toEqual([]);
});

test.each([
  ['is blocked by the viewer', () => viewer.block(maya)],
  ['blocked the viewer', () => maya.block(viewer)],
  ['is suspended', () => setUserColumns(world, maya, { suspended: true })],
  ['deleted their account', () => maya.call(api.deleteMe)],
  ['never existed', () => (maya.id = randomUUID())],
])('a member who %s is not available', async (_, arrange) => {
  await arrange();

  await expect(openProfile(viewer, maya)).rejects.toMatchObject({
    status: 404,
    code: 'member_not_available',
  });
});
