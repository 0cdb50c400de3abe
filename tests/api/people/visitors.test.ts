import { forgetOldVisits } from '@hereabouts/server/src/features/people/visits';
import { beforeEach, expect, test } from 'vitest';
import { getVisitors, openProfile } from '../../support/people';
import { DAY } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let maya, leo;

beforeEach(async () => {
  maya = await world.member({ displayName: 'Maya', premium: true });
  leo = await world.member({ displayName: 'Leo' });
});

async function visitorNamesOf(member) {
  const { visitors } = await getVisitors(member);
  return visitors.map((visit) => visit.member.displayName);
}

test('a premium member sees who visited, newest first', async () => {
  await openProfile(leo, maya);
  await openProfile(await world.member({ displayName: 'Noor' }), maya);

  expect(await visitorNamesOf(maya)).toEqual(['Noor', 'Leo']);
});

test('a free member gets the number and no visitor', async () => {
  await openProfile(maya, leo);

  expect(await getVisitors(leo)).toEqual({ visitors: [], weekCount: 1, nextOffset: null });
});

test('visits on one day make one row', async () => {
  await Promise.all([openProfile(leo, maya), openProfile(leo, maya)]);

  expect(await visitorNamesOf(maya)).toEqual(['Leo']);
});

test('a visit on another day makes another row, but not another visitor', async () => {
  await openProfile(leo, maya);
  await world.advanceClock(DAY);
  await openProfile(leo, maya);

  expect(await getVisitors(maya)).toMatchObject({ visitors: { length: 2 }, weekCount: 1 });
});

test('the week’s number leaves out older visits', async () => {
  await openProfile(leo, maya);
  await world.advanceClock(8 * DAY);

  expect(await getVisitors(maya)).toMatchObject({ visitors: { length: 1 }, weekCount: 0 });
});

test.each([
  { premium: true, sleepMode: true, recorded: 0 },
  { premium: true, sleepMode: false, recorded: 1 },
  { premium: false, sleepMode: true, recorded: 1 },
])('premium $premium with sleep mode $sleepMode records $recorded visits', async (visit) => {
  const visitor = await world.member({ premium: visit.premium });
  await visitor.updateMe({ sleepMode: visit.sleepMode });

  await openProfile(visitor, maya);

  expect(await visitorNamesOf(maya)).toHaveLength(visit.recorded);
});

test('opening one’s own profile is no visit', async () => {
  await openProfile(maya, maya);

  expect(await visitorNamesOf(maya)).toEqual([]);
});

test('a block takes the visitor out of the list and the number', async () => {
  await openProfile(leo, maya);

  await leo.block(maya);

  expect(await getVisitors(maya)).toMatchObject({ visitors: [], weekCount: 0 });
});

test('a long list comes in pages', async () => {
  const visitors = await world.members(31);
  await Promise.all(visitors.map((visitor) => openProfile(visitor, maya)));

  const first = await getVisitors(maya);
  const second = await getVisitors(maya, { offset: first.nextOffset });

  expect(first.visitors).toHaveLength(30);
  expect(second).toMatchObject({ visitors: { length: 1 }, nextOffset: null });
});

test('visits are erased after 30 days', async () => {
  const { ctx } = world.server;
  await openProfile(leo, maya);
  await world.advanceClock(30 * DAY);
  await openProfile(maya, leo);

  await forgetOldVisits.run(ctx);

  const kept = await ctx.db.selectFrom('profileVisits').select('visitorId').execute();
  expect(kept).toEqual([{ visitorId: maya.id }]);
});
