import { api } from '@hereabouts/contract';
import { beforeEach, expect, test } from 'vitest';
import { getPeople, kmAway, namesInPeople, setUserColumns } from '../../support/people';
import { HOUR, MINUTE } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let viewer, maya;

beforeEach(async () => {
  viewer = await world.member({ premium: true });
  maya = await world.member({ displayName: 'Maya', premium: true, position: kmAway(20) });
  await world.member({ displayName: 'Near' });
});

test('a boosted member comes before nearer ones', async () => {
  await maya.call(api.startBoost);

  expect((await getPeople(viewer)).people).toMatchObject([
    { displayName: 'Maya', boosted: true },
    { displayName: 'Near', boosted: false },
  ]);
});

test('a boosted member leads a crowd, and is not listed again on a later page', async () => {
  await world.members(32, { displayName: 'Near' });
  await maya.call(api.startBoost);

  const first = await namesInPeople(viewer);
  const second = await namesInPeople(viewer, { offset: 30 });

  expect([...first, ...second]).toEqual(['Maya', ...Array(33).fill('Near')]);
});

test('a boost does not get past the viewer’s filters', async () => {
  await maya.call(api.startBoost);

  expect(await namesInPeople(viewer, { distanceKm: 10 })).toEqual(['Near']);
});

test('a boost lasts 30 minutes', async () => {
  await maya.call(api.startBoost);

  await world.advanceClock(29 * MINUTE);
  expect(await namesInPeople(viewer)).toEqual(['Maya', 'Near']);

  await world.advanceClock(MINUTE);
  expect(await namesInPeople(viewer)).toEqual(['Near', 'Maya']);
});

test('a boost stops when Premium lapses', async () => {
  await maya.call(api.startBoost);

  await setUserColumns(world, maya, { premiumUntil: world.timeIn(-MINUTE) });

  expect(await namesInPeople(viewer)).toEqual(['Near', 'Maya']);
});

test('the next boost comes 24 hours after the last one began', async () => {
  await maya.call(api.startBoost);
  await world.advanceClock(24 * HOUR - MINUTE);
  await maya.call(api.updateLocation, { body: kmAway(20) });

  await expect(maya.call(api.startBoost)).rejects.toMatchObject({ code: 'boost_used' });

  await world.advanceClock(MINUTE);
  await maya.call(api.startBoost);
  expect((await getPeople(viewer)).people).toMatchObject([{ boosted: true }]);
});

test('of two boosts sent at once, one is refused', async () => {
  const outcomes = await Promise.allSettled([maya.call(api.startBoost), maya.call(api.startBoost)]);

  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a free member is refused with 402', async () => {
  const free = await world.member();

  await expect(free.call(api.startBoost)).rejects.toMatchObject({ status: 402 });
});

test.each([
  ['in sleep mode', () => maya.updateMe({ sleepMode: true })],
  ['under review', () => setUserColumns(world, maya, { underReview: true })],
  ['without a recent position', () => world.advanceClock(25 * HOUR)],
])('a boost is refused, and not spent, for a member %s', async (_, hide) => {
  await hide();

  await expect(maya.call(api.startBoost)).rejects.toMatchObject({ code: 'boost_unseen' });
  expect(await maya.call(api.getMe)).toMatchObject({ boostedUntil: null });
});
