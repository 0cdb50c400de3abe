import { api } from '@hereabouts/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { eventWith, historyOf } from '../../support/chat';
import {
  casesFor,
  liftSuspension,
  report,
  resolve,
  resolveFirstCase,
  suspend,
} from '../../support/safety';
import { setUpWorld } from '../world';
import { idsInPeople, pinsSeenBy } from './views';

const world = setUpWorld();
let reporter, offender, moderator;

beforeEach(async () => {
  reporter = await world.member();
  offender = await world.member({ displayName: 'Zoë' });
  moderator = await world.member({ role: 'moderator', position: null });
});

function rowsOf(table) {
  return world.server.ctx.db.selectFrom(table).selectAll().orderBy('createdAt').execute();
}

describe('a case', () => {
  test.each([
    ['dismiss', 'dismissed'],
    ['suspend', 'actioned'],
  ])('leaves the queue on "%s", and its reports read "%s"', async (action, state) => {
    await report(reporter, 'user', offender);

    await resolveFirstCase(moderator, action);

    expect(await casesFor(moderator)).toEqual([]);
    expect(await rowsOf('reports')).toMatchObject([{ state }]);
  });

  test('can remove a message', async () => {
    const { conversationId } = await eventWith(reporter, offender);
    await report(reporter, 'message', await offender.send(conversationId, 'Send me money'));

    await resolveFirstCase(moderator, 'remove_message');

    expect(await historyOf(reporter, conversationId)).toMatchObject([{ text: null }]);
  });

  test('can hide an event, which locks its chat and tells its guests', async () => {
    const event = await eventWith(offender, reporter);
    await report(reporter, 'event', event);

    await resolveFirstCase(moderator, 'hide_event');

    expect(await pinsSeenBy(reporter)).toEqual([]);
    await expect(offender.send(event.conversationId, 'Hi')).rejects.toMatchObject({
      code: 'chat_read_only',
    });
    expect(await world.mailTo(reporter.email)).toHaveLength(1);
  });

  test('refuses an action that does not fit it', async () => {
    await report(reporter, 'user', offender);

    await expect(resolveFirstCase(moderator, 'hide_event')).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('is not dismissed with a report that the moderator has not seen', async () => {
    await report(reporter, 'user', offender);
    const [asSeen] = await casesFor(moderator);
    await report(reporter, 'user', offender, { reason: 'unsafe' });

    await expect(resolve(moderator, asSeen, 'dismiss')).rejects.toMatchObject({
      code: 'case_changed',
    });
  });

  test('is resolved once when two moderators act at the same moment', async () => {
    const colleague = await world.member({ role: 'moderator' });
    await report(reporter, 'user', offender);
    const [shared] = await casesFor(moderator);

    const outcomes = await Promise.allSettled([
      resolve(moderator, shared, 'dismiss'),
      resolve(colleague, shared, 'suspend'),
    ]);

    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['case_closed']);
  });

  test.each([
    ['is about', () => report(reporter, 'user', moderator)],
    ['comes only from', () => report(moderator, 'user', offender)],
  ])('that %s a moderator is left to the others', async (_, file) => {
    await file();
    const [own] = await casesFor(await world.member({ role: 'moderator' }));

    expect(await casesFor(moderator)).toEqual([]);
    await expect(resolve(moderator, own, 'dismiss')).rejects.toMatchObject({ code: 'own_case' });
  });

  test('stays in the queue of a moderator whom the offender has blocked', async () => {
    await offender.block(moderator);

    await report(reporter, 'user', offender);

    expect(await casesFor(moderator)).toHaveLength(1);
  });
});

describe('a suspended member', () => {
  test('loses their socket', async () => {
    const socket = await offender.connect();

    await suspend(offender);

    await expect.poll(() => socket.io.connected).toBe(false);
  });

  test('leaves People', async () => {
    await suspend(offender);

    expect(await idsInPeople(reporter)).toEqual([]);
  });

  test('gives up their seats', async () => {
    const event = await eventWith(reporter, offender);

    await suspend(offender);

    expect((await reporter.getEvent(event)).participantCount).toBe(1);
  });

  test('has their upcoming events hidden, and the guests told', async () => {
    await eventWith(offender, reporter);
    const socket = await reporter.connect();

    await suspend(offender);

    expect(await socket.received('notice')).toMatchObject([{ kind: 'event_hidden' }]);
  });

  test('leaves the open screens of those who share a chat with them', async () => {
    await eventWith(reporter, offender);
    const socket = await reporter.connect();

    await suspend(offender);

    expect(await socket.received('visibility:update')).toHaveLength(1);
  });

  test('is given the contact address', async () => {
    await suspend(offender);

    expect(await offender.call(api.getContact)).toEqual({ email: 'support@hereabouts.test' });
  });

  test.each([
    ['', 1],
    [' ZOE ', 1],
    ['oë', 1],
    ['%', 0],
  ])('is found by "%s" %i times', async (q, total) => {
    await suspend(offender);

    expect(await moderator.call(api.getSuspensions, { query: { q } })).toMatchObject({ total });
  });
});

describe('lifting a suspension', () => {
  test('lets the same session back in', async () => {
    await suspend(offender);

    await liftSuspension(moderator, offender);

    expect(await offender.call(api.getMe)).toMatchObject({ id: offender.id });
  });

  test('does not bring back the message that caused it', async () => {
    const { conversationId } = await eventWith(reporter, offender);
    await offender.send(conversationId, 'Hello');
    await report(reporter, 'message', await offender.send(conversationId, 'Send me money'));
    await resolveFirstCase(moderator, 'suspend');

    await liftSuspension(moderator, offender);

    expect(await historyOf(reporter, conversationId)).toMatchObject([
      { text: 'Hello' },
      { text: null },
    ]);
  });
});

test('each action records who took it', async () => {
  const colleague = await suspend(offender);
  await liftSuspension(moderator, offender);

  expect(await rowsOf('moderationActions')).toMatchObject([
    { action: 'suspend', moderatorId: colleague.id, userId: offender.id },
    { action: 'lift_suspension', moderatorId: moderator.id, userId: offender.id },
  ]);
});
