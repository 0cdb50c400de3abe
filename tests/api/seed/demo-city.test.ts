import { api, CATEGORIES } from '@hereabouts/contract';
import { TEST_LOGINS } from '@hereabouts/dev/protocol';
import { seedDemoCity } from '@hereabouts/dev/seed';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Client } from '../../support/client';
import { startTestServer } from '../../support/server/test-server';
import { DAY } from '../../support/time';
import { World } from '../../support/world';

// Seeding takes seconds, so these tests share one city and run in order.
const world = new World();
let server;

beforeAll(async () => {
  server = await startTestServer();
  world.attach(server.url);
  await seedDemoCity(server.ctx);
});
afterAll(() => server.stop());

async function signIn(email) {
  const { token } = await world.guest.control('/dev/sign-in', { email });
  return new Client(server.url, token);
}

async function eventsOnMap() {
  const morgan = await signIn('morgan@hereabouts.test');
  const query = { bbox: '-88,41.6,-87.4,42.1', when: 'any' };
  return (await morgan.call(api.getMapEvents, { query })).events;
}

test('the map has events of all ten categories', async () => {
  const events = await eventsOnMap();

  expect(events).toHaveLength(58);
  expect(new Set(events.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
});

describe.each(TEST_LOGINS)('$label', ({ email }) => {
  let member;
  beforeAll(async () => void (member = await signIn(email)));

  test('hosts an event with requests waiting', async () => {
    const plans = await member.call(api.getPlans, { query: {} });

    expect(plans.waitingRequestCount).toBeGreaterThan(1);
  });

  test('has past plans', async () => {
    const plans = await member.call(api.getPlans, { query: { period: 'past' } });

    expect(plans.events).toHaveLength(2);
  });

  test('has an unread chat with a reply and a photo in it', async () => {
    const { conversations } = await member.call(api.getConversations);
    const tacos = conversations.find(({ title }) => title === 'Tacos by the river');

    const { messages } = await member.call(api.getMessages, { params: { id: tacos.id } });

    expect(tacos.unreadCount).toBeGreaterThan(0);
    expect(messages.some(({ replyTo }) => replyTo)).toBe(true);
    expect(messages.some(({ photoUrl }) => photoUrl)).toBe(true);
  });

  test('has friends, and a friend request to answer', async () => {
    const { friendCount, receivedCount } = await member.call(api.getFriendCounts);

    expect(friendCount).toBeGreaterThan(3);
    expect(receivedCount).toBeGreaterThan(0);
  });

  test('has had visitors this week', async () => {
    expect((await member.call(api.getVisitors)).weekCount).toBe(7);
  });
});

test('the moderator has a case of each kind and two selfies to review', async () => {
  const morgan = await signIn('morgan@hereabouts.test');

  const { cases } = await morgan.call(api.getCases);
  const selfies = await morgan.call(api.getVerifications);

  expect(cases.map(({ targetType }) => targetType).sort()).toEqual(['event', 'message', 'user']);
  expect(selfies.total).toBe(2);
});

test('a second start adds no events', async () => {
  await seedDemoCity(server.ctx);

  expect(await eventsOnMap()).toHaveLength(58);
});

describe('a start three days after a test login was deleted', () => {
  beforeAll(async () => {
    await (await signIn('maya@hereabouts.test')).call(api.deleteMe);
    await world.advanceClock(3 * DAY);
    await seedDemoCity(server.ctx);
  });

  test('brings that login back', async () => {
    const maya = await signIn('maya@hereabouts.test');

    expect(await maya.call(api.getMe)).toMatchObject({ displayName: 'Maya', isPremium: true });
  });

  test('replaces the events that have ended', async () => {
    expect((await eventsOnMap()).length).toBeGreaterThan(55);
  });

  test('has more people nearby than a free member may see', async () => {
    const sam = await signIn('sam@hereabouts.test');

    expect((await sam.call(api.getPeople)).lockedCount).toBeGreaterThan(20);
  });
});
