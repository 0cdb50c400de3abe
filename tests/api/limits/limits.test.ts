import { randomUUID } from 'node:crypto';
import { api, CHAT_LIMITS, clientEvents } from '@hereabouts/contract';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpWorld } from '../world';

const REQUESTS_PER_MINUTE = 400;
const OVER_64_KB = 'x'.repeat(64 * 1024);

const world = setUpWorld({ settings: { REQUESTS_PER_MINUTE, TRUST_PROXY: '127.0.0.1' } });
let member;

beforeEach(async () => {
  member = await world.member();
});

/** Calls that are refused as invalid count too, so these need no valid input. */
async function countRateRefusals(times, call) {
  const outcomes = await Promise.allSettled(Array.from({ length: times }, call));
  return outcomes.filter(({ reason }) => reason?.code === 'rate_limited').length;
}

describe('sizes', () => {
  test('a body over 64 kB is refused', async () => {
    await expect(member.updateMe({ bio: OVER_64_KB })).rejects.toMatchObject({
      status: 413,
      code: 'too_large',
    });
  });

  test('a body that is not JSON is refused', async () => {
    const reply = await member.http.patch('/me', Buffer.from('{"bio":'), {
      headers: { 'content-type': 'application/json' },
    });

    expect(reply).toMatchObject({ status: 400, data: { code: 'invalid_input' } });
  });

  test('a socket payload over 64 kB closes the socket', async () => {
    const socket = await member.connect();

    socket.io.emit('message:send', { text: OVER_64_KB });

    await expect.poll(() => socket.io.connected).toBe(false);
  });

  test('a socket with 500 events waiting has the next one refused at once', async () => {
    const socket = await member.connect();
    const obstacle = await world.server.ctx.db.startTransaction().execute();
    await sql`lock table sessions`.execute(obstacle);
    for (let sent = 0; sent < 500; sent++) socket.io.emit('event:watch', { eventIds: [] });

    const { error } = await socket.io.emitWithAck('event:watch', { eventIds: [] });

    await obstacle.commit().execute();
    expect(error.code).toBe('rate_limited');
  });

  test('the longest message, all in emoji, fits in a socket payload', async () => {
    const { conversationId } = await member.createEvent();
    const text = '🌮'.repeat(CHAT_LIMITS.text.max);

    expect(await member.send(conversationId, text)).toMatchObject({ text });
  });

  test('a page of messages beyond the largest is refused', async () => {
    const { conversationId } = await member.createEvent();

    const page = member.call(api.getMessages, {
      params: { id: conversationId },
      query: { limit: CHAT_LIMITS.page.max + 1 },
    });

    await expect(page).rejects.toMatchObject({ fields: { limit: expect.any(String) } });
  });
});

describe('rates', () => {
  test.each([api.uploadPhoto, api.createEvent, api.report, api.updateLocation])(
    '$method $path takes $rate.count calls in $rate.seconds seconds',
    async (route) => {
      expect(await countRateRefusals(route.rate.count + 1, () => member.call(route))).toBe(1);
    },
  );

  test('messages are limited', async () => {
    const socket = await member.connect();
    const { count } = clientEvents['message:send'].rate;

    expect(await countRateRefusals(count + 1, () => socket.send(randomUUID(), ''))).toBe(1);
  });

  test('a member’s calls are limited overall', async () => {
    expect(await countRateRefusals(REQUESTS_PER_MINUTE + 1, () => member.call(api.getMe))).toBe(1);
  });

  test('a refusal says how long to wait', async () => {
    await countRateRefusals(api.createEvent.rate.count, () => member.call(api.createEvent));

    await expect(member.createEvent()).rejects.toThrow(/Try again in (60 minutes|1 hour)\./);
  });

  test('one member’s limit does not touch another at the same address', async () => {
    const neighbour = await world.member();

    await countRateRefusals(api.createEvent.rate.count + 1, () => member.call(api.createEvent));

    expect(await neighbour.createEvent()).toMatchObject({ isHost: true });
  });

  test('behind a trusted proxy, sign-in is limited for each client by itself', async () => {
    const { path, rate } = api.startEmailSignIn;
    const startFrom = (client) =>
      world.guest.http.post(path, {}, { headers: { 'x-forwarded-for': client } });

    await Promise.all(Array.from({ length: rate.count }, () => startFrom('192.0.2.1')));

    expect(await startFrom('192.0.2.1')).toMatchObject({ status: 429 });
    expect(await startFrom('192.0.2.2')).toMatchObject({ status: 400 });
  });
});
