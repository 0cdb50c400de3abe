import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();

test('the host takes the first seat and is in the chat', async () => {
  const host = await world.member();

  const event = await host.createEvent({ maxParticipants: 2 });

  expect(event).toMatchObject({
    isHost: true,
    participation: 'joined',
    participantCount: 1,
    conversationId: expect.any(String),
  });
});

test('a title is kept as typed, apart from stray spaces', async () => {
  const host = await world.member();

  const event = await host.createEvent({ title: "  Cafe\u0301  &  <b>O'Brien</b> 東京 🎉 " });

  expect(event.title).toBe("Café & <b>O'Brien</b> 東京 🎉");
});

test('a title of 60 emoji is within the limit', async () => {
  const host = await world.member();

  const event = await host.createEvent({ title: '🎉'.repeat(60) });

  expect(event.title).toBe('🎉'.repeat(60));
});

test.each([
  ['a title of 2 characters', { title: 'Hi' }],
  ['a title of 61 characters', { title: 'a'.repeat(61) }],
  ['an unknown category', { category: 'gambling' }],
  ['a description of 1,001 characters', { description: 'a'.repeat(1001) }],
  ['a blank place name', { placeName: '  ' }],
  ['a point off the globe', { location: { latitude: 91, longitude: 0 } }],
  ['a limit of 1', { maxParticipants: 1 }],
  ['a limit of 101', { maxParticipants: 101 }],
  ['a limit of 2.5', { maxParticipants: 2.5 }],
  ['a start on 30 February', { startAt: '2027-02-30T18:00' }],
  ['a start in the year 1', { startAt: '0001-01-01T00:00' }],
  ['an end in the year 9999', { endAt: '9999-12-31T23:59' }],
])('%s is refused beside its field', async (_, fields) => {
  const host = await world.member();

  await expect(host.createEvent(fields)).rejects.toMatchObject({
    status: 400,
    fields: { [Object.keys(fields)[0]]: expect.any(String) },
  });
});

describe('the start', () => {
  test.each([
    ['14 minutes', 14 * MINUTE, 'Start at least 15 minutes from now'],
    ['90 days and a minute', 90 * DAY + MINUTE, 'Start within the next 90 days'],
  ])('cannot be %s away', async (_, lead, startAt) => {
    const host = await world.member();

    await expect(host.createEvent({ startAt: world.timeIn(lead) })).rejects.toMatchObject({
      fields: { startAt },
    });
  });

  test.each([
    ['16 minutes', 16 * MINUTE],
    ['90 days', 90 * DAY],
  ])('can be %s away', async (_, lead) => {
    const host = await world.member();

    const event = await host.createEvent({ startAt: world.timeIn(lead) });

    expect(event.status).toBe('scheduled');
  });
});

describe('the end', () => {
  function lasting(ms) {
    const startAt = world.timeIn(DAY);
    return { startAt, endAt: new Date(Date.parse(startAt) + ms).toISOString() };
  }

  test('must be after the start', async () => {
    const host = await world.member();

    await expect(host.createEvent(lasting(0))).rejects.toMatchObject({
      fields: { endAt: 'End after the start' },
    });
  });

  test('can be 24 hours after the start', async () => {
    const host = await world.member();

    const event = await host.createEvent(lasting(DAY));

    expect(Date.parse(event.endAt) - Date.parse(event.startAt)).toBe(DAY);
  });

  test('cannot be any later', async () => {
    const host = await world.member();

    await expect(host.createEvent(lasting(DAY + MINUTE))).rejects.toMatchObject({
      fields: { endAt: 'End within 24 hours of the start' },
    });
  });
});

describe('a repeated clientId', () => {
  test('makes one event, even when the tries arrive at once', async () => {
    const host = await world.member();

    const events = await Promise.all([1, 2, 3, 4].map(() => host.createEvent({ clientId: 'a' })));

    expect(new Set(events.map(({ id }) => id)).size).toBe(1);
  });

  test('returns the event though its start has come too near for a new one', async () => {
    const host = await world.member();
    const fields = { clientId: 'a', startAt: world.timeIn(HOUR) };
    const first = await host.createEvent(fields);
    await world.advanceClock(50 * MINUTE);

    const retried = await host.createEvent(fields);

    expect(retried.id).toBe(first.id);
  });

  test('from another member makes an event of their own', async () => {
    const [host, other] = await world.members(2);
    await host.createEvent({ clientId: 'a' });

    const event = await other.createEvent({ clientId: 'a' });

    expect(event.host.id).toBe(other.id);
  });
});

describe('the cover', () => {
  test('of a public event loads for other members', async () => {
    const [host, other] = await world.members(2);

    const event = await host.createEvent({ coverUrl: await host.upload('cover') });

    expect(await other.canLoad(event.coverUrl)).toBe(true);
  });

  test('cannot be someone else’s upload', async () => {
    const [host, other] = await world.members(2);
    const coverUrl = await other.upload('cover');

    await expect(host.createEvent({ coverUrl })).rejects.toMatchObject({
      code: 'photo_not_attachable',
    });
  });
});
