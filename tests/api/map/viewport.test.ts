import { api, snapToGrid } from '@hereabouts/contract';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();

const THE_LOOP = '-87.65,41.87,-87.61,41.9';
const DOOR = { latitude: 41.8841, longitude: -87.6309 };

async function pinsFor(member, query = {}) {
  const { events } = await member.call(api.getMapEvents, { query: { bbox: THE_LOOP, ...query } });
  return events;
}

async function titlesFor(member, query) {
  return (await pinsFor(member, query)).map(({ title }) => title).sort();
}

function tenMetresAround({ latitude, longitude }) {
  return [longitude - 1e-4, latitude - 1e-4, longitude + 1e-4, latitude + 1e-4].join();
}

/** Moves the server's clock on to the next time that it is `hour` o'clock in UTC. */
function advanceToUtcHour(hour) {
  return world.advanceClock((hour * HOUR - (Date.now() % DAY) + DAY) % DAY);
}

describe('a viewport', () => {
  test('holds the events inside it and no others', async () => {
    const [host, viewer] = await world.members(2);
    await host.createEvent({ title: 'Inside' });
    await host.createEvent({ title: 'Outside', location: { latitude: 41.901, longitude: -87.63 } });

    expect(await titlesFor(viewer)).toEqual(['Inside']);
  });

  test('describes an event as its own page does', async () => {
    const [host, viewer] = await world.members(2);
    const event = await host.createEvent({ endAt: world.timeIn(4 * HOUR) });

    const [{ isGoing, ...pin }] = await pinsFor(viewer);

    expect(await viewer.getEvent(event)).toMatchObject(pin);
  });

  test('marks the events that the viewer is going to', async () => {
    const [host, guest, stranger] = await world.members(3);
    await guest.join(await host.createEvent());

    expect(await pinsFor(guest)).toMatchObject([{ isGoing: true }]);
    expect(await pinsFor(stranger)).toMatchObject([{ isGoing: false }]);
  });

  test('can cross longitude 180', async () => {
    const host = await world.member();
    await host.createEvent({
      title: 'West of it',
      location: { latitude: -16.8, longitude: 179.9 },
    });
    await host.createEvent({
      title: 'East of it',
      location: { latitude: -16.8, longitude: -179.9 },
    });
    await host.createEvent({ title: 'In Zambia', location: { latitude: -16.8, longitude: 27 } });

    expect(await titlesFor(host, { bbox: '179,-17,-179,-16' })).toEqual([
      'East of it',
      'West of it',
    ]);
  });

  test('leaves out a cancelled event', async () => {
    const host = await world.member();
    await host.cancelEvent(await host.createEvent());

    expect(await pinsFor(host)).toEqual([]);
  });

  test('loses an event three hours after its start', async () => {
    const host = await world.member();
    await host.createEvent({ startAt: world.timeIn(HOUR) });

    await world.advanceClock(4 * HOUR);

    expect(await pinsFor(host)).toEqual([]);
  });

  test('hides events in both directions of a block', async () => {
    const [blocker, blocked] = await world.members(2);
    await blocker.createEvent({ title: 'By the blocker' });
    await blocked.createEvent({ title: 'By the blocked' });

    await blocker.block(blocked);

    expect(await titlesFor(blocker)).toEqual(['By the blocker']);
    expect(await titlesFor(blocked)).toEqual(['By the blocked']);
  });

  test('is not shown to a guest', async () => {
    await expect(pinsFor(world.guest)).rejects.toMatchObject({ code: 'signed_out' });
  });
});

describe('filters', () => {
  test('several categories match any of them', async () => {
    const host = await world.member();
    await host.createEvent({ title: 'Dancing', category: 'nightlife' });
    await host.createEvent({ title: 'Tacos', category: 'food_drink' });
    await host.createEvent({ title: 'Yoga', category: 'health_wellness' });

    const titles = await titlesFor(host, { categories: 'nightlife,food_drink' });

    expect(titles).toEqual(['Dancing', 'Tacos']);
  });

  test('today ends at the viewer’s midnight', async () => {
    await advanceToUtcHour(13);
    const host = await world.member();
    await host.createEvent({ title: '23:00 in Tokyo', startAt: world.timeIn(HOUR) });
    await host.createEvent({ title: '01:00 in Tokyo', startAt: world.timeIn(3 * HOUR) });

    const titles = await titlesFor(host, { when: 'today', timeZone: 'Asia/Tokyo' });

    expect(titles).toEqual(['23:00 in Tokyo']);
  });

  test('today includes an event that is still running from yesterday', async () => {
    await advanceToUtcHour(22);
    const host = await world.member();
    await host.createEvent({ startAt: world.timeIn(HOUR) });

    await world.advanceClock(3 * HOUR);

    expect(await pinsFor(host, { when: 'today', timeZone: 'UTC' })).toHaveLength(1);
  });

  test('this week is the next seven days', async () => {
    const host = await world.member();
    await host.createEvent({ title: 'Just within', startAt: world.timeIn(7 * DAY - HOUR) });
    await host.createEvent({ title: 'Just beyond', startAt: world.timeIn(7 * DAY + HOUR) });

    expect(await titlesFor(host, { when: 'week' })).toEqual(['Just within']);
  });
});

describe('a private event', () => {
  test('is a nameless pin in the middle of its cell for someone who has only asked', async () => {
    const [host, outsider] = await world.members(2);
    await outsider.join(await host.createEvent({ visibility: 'private', location: DOOR }));

    expect(await pinsFor(outsider)).toMatchObject([
      { title: 'Private event', location: snapToGrid(DOOR) },
    ]);
  });

  test('cannot be found at its door by an outsider’s small viewport', async () => {
    const [host, outsider] = await world.members(2);
    await host.createEvent({ visibility: 'private', location: DOOR });

    expect(await pinsFor(outsider, { bbox: tenMetresAround(DOOR) })).toEqual([]);
    expect(await pinsFor(outsider, { bbox: tenMetresAround(snapToGrid(DOOR)) })).toHaveLength(1);
  });

  test('is at its door, and only there, for an approved guest', async () => {
    const [host, guest] = await world.members(2);
    const event = await host.createEvent({ visibility: 'private', location: DOOR });
    await guest.join(event);
    await host.approve(event, guest);

    expect(await pinsFor(guest, { bbox: tenMetresAround(DOOR) })).toMatchObject([
      { title: event.title, location: DOOR },
    ]);
    expect(await pinsFor(guest, { bbox: tenMetresAround(snapToGrid(DOOR)) })).toEqual([]);
  });
});

test.each([
  ['bbox', undefined],
  ['bbox', '1,2,3'],
  ['bbox', '1,,3,4'],
  ['bbox', 'west,south,east,north'],
  ['bbox', '0,50,1,40'],
  ['bbox', '0,0,1,91'],
  ['categories', 'knitting'],
  ['when', 'someday'],
  ['timeZone', 'Mars/Olympus'],
])('a %s of %s is refused, and named', async (field, value) => {
  const refusal = await pinsFor(await world.member(), { [field]: value }).catch((error) => error);

  expect(refusal.code).toBe('invalid_input');
  expect(Object.keys(refusal.fields)).toEqual([expect.stringContaining(field)]);
});
