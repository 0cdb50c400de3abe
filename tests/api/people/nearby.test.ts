import { api } from '@hereabouts/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  birthDateAged,
  getPeople,
  kmAway,
  namesInPeople,
  setUserColumns,
} from '../../support/people';
import { HOUR } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let viewer;

beforeEach(async () => {
  viewer = await world.member({ displayName: 'Sam', interests: ['nightlife', 'shopping'] });
});

describe('a row', () => {
  test('has the age, distance, shared interests and number of mutual friends', async () => {
    const friend = await world.member({ position: null });
    const maya = await world.member({
      birthDate: birthDateAged(29),
      position: kmAway(3),
      interests: ['food_drink', 'nightlife'],
    });
    await viewer.befriend(friend);
    await maya.befriend(friend);

    const { people } = await getPeople(viewer);

    expect(people).toMatchObject([
      { id: maya.id, age: 29, distanceKm: 3, sharedInterests: ['nightlife'], mutualFriendCount: 1 },
    ]);
  });

  test('has no distance for a member who hides it', async () => {
    const maya = await world.member({ position: kmAway(3) });
    await maya.updateMe({ hideDistance: true });

    expect((await getPeople(viewer)).people).toMatchObject([{ distanceKm: null }]);
  });

  test('holds no coordinates, birth date or email', async () => {
    await world.member({ birthDate: '1990-03-04', email: 'maya@example.com' });

    const { people } = await getPeople(viewer);

    expect(people).toHaveLength(1);
    expect(JSON.stringify(people)).not.toMatch(/41\.8|87\.6|1990-03|example\.com/);
  });
});

describe('the order', () => {
  test('is nearest first', async () => {
    await world.member({ displayName: 'Far', position: kmAway(40) });
    await world.member({ displayName: 'Near', position: kmAway(0) });
    await world.member({ displayName: 'Between', position: kmAway(-5) });

    expect(await namesInPeople(viewer)).toEqual(['Near', 'Between', 'Far']);
  });

  test('goes by kilometres, even when a page of others is nearer in degrees', async () => {
    const inTromso = await world.member({ position: { latitude: 69.65, longitude: 18.95 } });
    await world.members(10, {
      displayName: 'North',
      position: { latitude: 69.75, longitude: 18.95 },
    });
    await world.member({ displayName: 'East', position: { latitude: 69.65, longitude: 19.15 } });

    expect(await namesInPeople(inTromso)).toEqual(['East', ...Array(9).fill('North')]);
  });
});

describe('who is listed', () => {
  test.each([
    [
      'longitude 180',
      { latitude: -16.8, longitude: 179.99 },
      { latitude: -16.8, longitude: -179.98 },
    ],
    ['a pole', { latitude: -89.95, longitude: 10 }, { latitude: -89.95, longitude: -170 }],
  ])('a neighbour across %s is', async (_, here, there) => {
    const local = await world.member({ position: here });
    await world.member({ displayName: 'Across', position: there });

    expect(await namesInPeople(local)).toEqual(['Across']);
  });

  test.each([
    ['whom the viewer blocked', (maya) => viewer.block(maya)],
    ['who blocked the viewer', (maya) => maya.block(viewer)],
    ['in sleep mode', (maya) => maya.updateMe({ sleepMode: true })],
    ['who is suspended', (maya) => setUserColumns(world, maya, { suspended: true })],
    ['who is under review', (maya) => setUserColumns(world, maya, { underReview: true })],
    ['inactive for over 24 hours', () => world.advanceClock(24 * HOUR)],
  ])('a member %s is not', async (_, exclude) => {
    await exclude(await world.member());

    expect(await getPeople(viewer)).toMatchObject({ people: [], lockedCount: 0 });
  });

  test('a member is back as soon as their app reports a position', async () => {
    const maya = await world.member({ displayName: 'Maya' });
    await world.advanceClock(25 * HOUR);

    await maya.call(api.updateLocation, { body: kmAway(1) });

    expect(await namesInPeople(viewer)).toEqual(['Maya']);
  });

  test('a member is gone as soon as their position is forgotten', async () => {
    const maya = await world.member({ displayName: 'Maya' });

    await maya.call(api.forgetLocation);

    expect(await namesInPeople(viewer)).toEqual([]);
  });

  test('a member is back as soon as they leave sleep mode', async () => {
    const maya = await world.member({ displayName: 'Maya' });
    await maya.updateMe({ sleepMode: true });

    await maya.updateMe({ sleepMode: false });

    expect(await namesInPeople(viewer)).toEqual(['Maya']);
  });

  test('sleep mode holds when a first position arrives at the same moment', async () => {
    const sleepers = await world.members(8, { position: null });

    await Promise.all(
      sleepers.flatMap((sleeper) => [
        sleeper.updateMe({ sleepMode: true }),
        sleeper.call(api.updateLocation, { body: kmAway(1) }),
      ]),
    );

    expect(await namesInPeople(viewer)).toEqual([]);
  });

  test('no one is, for a viewer without a position, and the reply says why', async () => {
    const lost = await world.member({ position: null });

    expect(await getPeople(lost)).toMatchObject({ people: [], needsLocation: true });
  });
});

describe('filters', () => {
  test('distance uses the true distance of a member who hides it', async () => {
    const maya = await world.member({ displayName: 'Maya', position: kmAway(7) });
    await maya.updateMe({ hideDistance: true });

    expect(await namesInPeople(viewer, { distanceKm: 6 })).toEqual([]);
    expect(await namesInPeople(viewer, { distanceKm: 8 })).toEqual(['Maya']);
  });

  test('distance is a circle, not a square', async () => {
    const { latitude, longitude } = kmAway(9);
    await world.member({ position: { latitude, longitude: longitude + 0.11 } });

    expect(await namesInPeople(viewer, { distanceKm: 10 })).toEqual([]);
  });

  test('an age range includes both of its ends', async () => {
    for (const age of [24, 25, 30, 31]) await world.member({ birthDate: birthDateAged(age) });

    const { people } = await getPeople(viewer, { minAge: 25, maxAge: 30 });

    expect(people.map(({ age }) => age).sort()).toEqual([25, 30]);
  });

  test('age 80 means 80 and over', async () => {
    await world.member({ displayName: 'Edith', birthDate: birthDateAged(93) });

    expect(await namesInPeople(viewer, { maxAge: 80 })).toEqual(['Edith']);
  });

  test('any one of the chosen interests is a match', async () => {
    await world.member({ displayName: 'Maya', interests: ['nightlife'] });
    await world.member({ displayName: 'Leo', interests: ['other'] });

    expect(await namesInPeople(viewer, { interests: 'nightlife,shopping' })).toEqual(['Maya']);
  });

  test('changed interests count at once', async () => {
    const maya = await world.member({ displayName: 'Maya', interests: ['other'] });

    await maya.updateMe({ interests: ['shopping'] });

    expect(await namesInPeople(viewer, { interests: 'shopping' })).toEqual(['Maya']);
  });

  test.each([
    { distanceKm: 51 },
    { distanceKm: 'far' },
    { minAge: 17 },
    { minAge: 40, maxAge: 30 },
    { interests: 'knitting' },
    { offset: -1 },
  ])('%o is refused', async (query) => {
    await expect(getPeople(viewer, query)).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('free and premium', () => {
  test('a free member gets the nearest ten and the number of the rest', async () => {
    await world.members(10, { displayName: 'Near' });
    await world.members(3, { displayName: 'Locked', position: kmAway(20) });

    const page = await getPeople(viewer);

    expect(page).toMatchObject({ people: { length: 10 }, lockedCount: 3, nextOffset: null });
    expect(JSON.stringify(page)).not.toContain('Locked');
  });

  test('a free member cannot page past the ten', async () => {
    await world.members(10, { displayName: 'Near' });
    await world.member({ displayName: 'Locked', position: kmAway(20) });

    expect(await namesInPeople(viewer, { offset: 10 })).not.toContain('Locked');
  });

  test('a premium member pages through everyone, once each', async () => {
    const premium = await world.member({ premium: true });
    const near = await world.members(32);
    const far = await world.members(3, { position: kmAway(20) });

    const first = await getPeople(premium);
    const second = await getPeople(premium, { offset: first.nextOffset });

    const idsOf = (members) => members.map(({ id }) => id).sort();
    expect(idsOf([...first.people, ...second.people])).toEqual(idsOf([viewer, ...near, ...far]));
    expect(second.nextOffset).toBeNull();
  });
});
