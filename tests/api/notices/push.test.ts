import { randomUUID } from 'node:crypto';
import { api, appPaths } from '@hereabouts/contract';
import { registerPushToken } from '@hereabouts/server/src/features/notices/push-tokens';
import { beforeEach, describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let host, guest;

function register(member, token) {
  return member.call(api.registerPushToken, { body: { token, platform: 'ios' } });
}

async function pushesTo(token) {
  await world.finishJobs();
  return world.server.push.sent.filter((push) => push.token === token).map(({ notice }) => notice);
}

async function joinedEvent(fields) {
  return guest.join(await host.createEvent(fields));
}

beforeEach(async () => {
  [host, guest] = await world.members(2);
  await register(guest, 'guest-phone');
});

test('a notice is pushed with the screen that it opens', async () => {
  const event = await joinedEvent();

  await host.cancelEvent(event);

  expect(await pushesTo('guest-phone')).toMatchObject([
    { kind: 'event_cancelled', path: appPaths.event(event.id) },
  ]);
});

test('the open app hears the same notice over its socket', async () => {
  const socket = await guest.connect();

  await host.cancelEvent(await joinedEvent());

  const [push] = await pushesTo('guest-phone');
  expect(await socket.received('notice')).toEqual([push]);
});

test('a member is not told of what they did themselves', async () => {
  await register(host, 'host-phone');

  await host.cancelEvent(await joinedEvent());

  expect(await pushesTo('host-phone')).toEqual([]);
});

describe('a push token', () => {
  test('gets one push, however often it is registered', async () => {
    await Promise.all([register(guest, 'guest-phone'), register(guest, 'guest-phone')]);

    await host.cancelEvent(await joinedEvent());

    expect(await pushesTo('guest-phone')).toHaveLength(1);
  });

  test('belongs to the last account that registered it', async () => {
    await register(host, 'guest-phone');

    await host.approve(await joinedEvent({ visibility: 'private' }), guest);

    expect(await pushesTo('guest-phone')).toMatchObject([{ kind: 'join_requested' }]);
  });

  test('is replaced by the next one from the same session', async () => {
    await register(guest, 'renewed');

    await host.cancelEvent(await joinedEvent());

    expect(await pushesTo('guest-phone')).toEqual([]);
    expect(await pushesTo('renewed')).toHaveLength(1);
  });

  test('is forgotten on sign-out', async () => {
    const event = await joinedEvent();
    await guest.call(api.signOut);

    await host.cancelEvent(event);

    expect(await pushesTo('guest-phone')).toEqual([]);
  });

  test('is refused when its session has ended since the request began', async () => {
    const target = { token: 'late', platform: 'ios' };

    await expect(registerPushToken(world.server.ctx, randomUUID(), target)).rejects.toMatchObject({
      code: 'signed_out',
    });
  });

  test.each([
    ['is empty', ''],
    ['holds a NUL', 'a\0b'],
    ['is too long', 'a'.repeat(1025)],
  ])('that %s is refused', async (_, token) => {
    await expect(register(guest, token)).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('sleep mode', () => {
  beforeEach(() => guest.updateMe({ sleepMode: true }));

  test('silences an event that starts in more than an hour', async () => {
    const event = await joinedEvent({ startAt: world.timeIn(65 * MINUTE) });

    await host.cancelEvent(event);

    expect(await pushesTo('guest-phone')).toEqual([]);
  });

  test('lets through a joined event that starts within the hour', async () => {
    const event = await joinedEvent({ startAt: world.timeIn(55 * MINUTE) });

    await host.cancelEvent(event);

    expect(await pushesTo('guest-phone')).toMatchObject([{ kind: 'event_cancelled' }]);
  });

  test('lets through the chat of such an event', async () => {
    const event = await joinedEvent({ startAt: world.timeIn(55 * MINUTE) });

    await host.send(event.conversationId, 'We’re by the steps');

    expect(await pushesTo('guest-phone')).toMatchObject([{ kind: 'message' }]);
  });

  test('silences that chat again once the event has started', async () => {
    const event = await joinedEvent({ startAt: world.timeIn(55 * MINUTE) });
    await world.advanceClock(HOUR);

    await host.send(event.conversationId, 'Another round?');

    expect(await pushesTo('guest-phone')).toEqual([]);
  });

  test('silences an imminent event that the member only asked to join', async () => {
    const event = await host.createEvent({
      startAt: world.timeIn(55 * MINUTE),
      visibility: 'private',
    });
    await guest.join(event);

    await host.cancelEvent(event);

    expect(await pushesTo('guest-phone')).toEqual([]);
  });

  test('silences everything else, even just before a joined event', async () => {
    await joinedEvent({ startAt: world.timeIn(55 * MINUTE) });

    await host.call(api.requestFriend, { body: { userId: guest.id } });

    expect(await pushesTo('guest-phone')).toEqual([]);
  });
});
