import { api, CODES_PER_ADDRESS } from '@hereabouts/contract';
import { dropDatabase } from '@hereabouts/dev/server/database';
import { afterAll, afterEach, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { setUpWorld } from '../api/world';
import { Link } from '../support/link';
import { ReleaseServer } from '../support/server/release-server';
import { createThrowawayDatabase } from '../support/server/test-server';
import { startRedis } from './redis';

const world = setUpWorld();
let redis, redisLink, east, west, host, guest, event;

function startTwoServers(settings) {
  return Promise.all([ReleaseServer.start(world, settings), ReleaseServer.start(world, settings)]);
}

async function textsHeardBy(socket) {
  const messages = await socket.received('message:new');
  return messages.map(({ text }) => text);
}

/** Redis keeps the order of events, so all that came before this message has arrived too. */
async function waitForLiveEvents() {
  const witness = await world.member();
  const { conversationId } = await witness.createEvent();
  const socket = await west.serve(witness).connect();
  await east.serve(witness).send(conversationId, 'Over');
  await expect.poll(() => textsHeardBy(socket)).toEqual(['Over']);
}

beforeAll(async () => {
  redis = await startRedis();
  redisLink = await Link.to(redis.url);
  [east, west] = await startTwoServers({ REDIS_URL: redisLink.url });
});
beforeEach(async () => {
  host = east.serve(await world.member());
  guest = west.serve(await world.member());
  event = await host.createEvent({ maxParticipants: 3 });
  await guest.join(event);
});
afterEach(() => redisLink.restore());
afterAll(async () => {
  await Promise.all([east.stop(), west.stop()]);
  redisLink.close();
  await redis.stop();
});

test('two servers start at once on an empty database', async () => {
  const DATABASE_URL = await createThrowawayDatabase();
  onTestFinished(() => dropDatabase(DATABASE_URL));

  const servers = await startTwoServers({ DATABASE_URL, REDIS_URL: redis.url });

  for (const server of servers) {
    onTestFinished(() => server.stop());
    expect(await server.guest.call(api.health)).toEqual({ status: 'ok' });
  }
});

test('a message reaches a member on the other server, once', async () => {
  const socket = await guest.connect();

  await host.send(event.conversationId, 'Meet at the bridge');

  await waitForLiveEvents();
  expect(await textsHeardBy(socket)).toEqual(['Meet at the bridge']);
});

test('a race for the last seat across both servers has one winner', async () => {
  const racers = await world.members(40);

  const outcomes = await Promise.allSettled(
    racers.map((racer, index) => (index % 2 ? east : west).serve(racer).join(event)),
  );

  const refusals = outcomes.flatMap(({ reason }) => reason?.code ?? []);
  expect(refusals).toEqual(Array(39).fill('event_full'));
  expect(await host.getEvent(event)).toMatchObject({ participantCount: 3 });
});

test('a guest removed on one server hears no more of the chat on the other', async () => {
  const socket = await guest.connect();

  await host.remove(event, guest);
  await host.send(event.conversationId, 'New address: 12 Elm Street');

  await waitForLiveEvents();
  expect(await textsHeardBy(socket)).toEqual([]);
});

test('a suspension on one server closes the member’s socket on the other', async () => {
  const moderator = east.serve(await world.member({ role: 'moderator' }));
  const socket = await guest.connect();
  await host.call(api.report, { body: { targetType: 'user', targetId: guest.id, reason: 'spam' } });
  const { cases } = await moderator.call(api.getCases);

  await moderator.call(api.resolveCase, {
    params: { id: cases[0].id },
    body: { action: 'suspend', reportCount: 1 },
  });

  await expect.poll(() => socket.io.connected).toBe(false);
  await expect(guest.connect()).rejects.toMatchObject({ code: 'suspended' });
});

test('a notice is shown once and mailed once', async () => {
  const socket = await guest.connect();

  await host.cancelEvent(event);

  await waitForLiveEvents();
  expect(await socket.received('notice')).toMatchObject([{ kind: 'event_cancelled' }]);
  expect(await world.mailTo(guest.email)).toHaveLength(1);
});

test('a rate limit used up on one server holds on the other', async () => {
  const askForCode = (server) =>
    server.guest.call(api.startEmailSignIn, { body: { email: guest.email } });

  for (let sent = 0; sent < CODES_PER_ADDRESS.count; sent++) await askForCode(east);

  await expect(askForCode(west)).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a message sent while Redis is away arrives when it is back', async () => {
  const socket = await guest.connect();
  await waitForLiveEvents();
  redisLink.cut();
  await host.send(event.conversationId, 'Running late');

  redisLink.restore();

  await expect.poll(() => textsHeardBy(socket)).toEqual(['Running late']);
});
