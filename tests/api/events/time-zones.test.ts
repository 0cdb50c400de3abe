import { describe, expect, test } from 'vitest';
import { setUpWorld } from '../world';

const world = setUpWorld();

const BERLIN = { latitude: 52.52, longitude: 13.405 };
const LONDON = { latitude: 51.507, longitude: -0.128 };
const KATHMANDU = { latitude: 27.717, longitude: 85.324 };

async function hostOn(date) {
  await world.advanceClock(Date.parse(date) - Date.now());
  return world.member();
}

test.each([
  ['Berlin', BERLIN, '2027-03-20T17:00:00.000Z'],
  ['Kathmandu', KATHMANDU, '2027-03-20T12:15:00.000Z'],
])('18:00 in %s is stored as that place’s 18:00', async (_, location, instant) => {
  const host = await hostOn('2027-03-01');

  const event = await host.createEvent({ location, startAt: '2027-03-20T18:00' });

  expect(new Date(event.startAt).toISOString()).toBe(instant);
});

test('a time sent in UTC comes back with the place’s offset and zone', async () => {
  const host = await hostOn('2027-03-01');

  const event = await host.createEvent({ location: BERLIN, startAt: '2027-03-20T17:00:00Z' });

  expect(event).toMatchObject({ startAt: '2027-03-20T18:00:00+01:00', timeZone: 'Europe/Berlin' });
});

describe('when the clocks go forward', () => {
  test.each([
    ['startAt', { startAt: '2027-03-28T02:30' }],
    ['endAt', { startAt: '2027-03-27T22:00', endAt: '2027-03-28T02:00' }],
  ])('a skipped %s is refused in words', async (field, times) => {
    const host = await hostOn('2027-03-01');

    await expect(host.createEvent({ location: BERLIN, ...times })).rejects.toMatchObject({
      fields: { [field]: expect.stringContaining('The clocks go forward') },
    });
  });

  test('an hour that only the server’s own zone skips is a time like any other', async () => {
    const host = await hostOn('2027-03-01');

    const event = await host.createEvent({ location: BERLIN, startAt: '2027-03-14T02:30' });

    expect(event.startAt).toBe('2027-03-14T02:30:00+01:00');
  });
});

describe('when the clocks go back', () => {
  test('a time that comes twice means the first', async () => {
    const host = await hostOn('2027-10-01');

    const event = await host.createEvent({ location: BERLIN, startAt: '2027-10-31T02:30' });

    expect(event.startAt).toBe('2027-10-31T02:30:00+02:00');
  });

  test('saving an edit leaves an event in the second', async () => {
    const host = await hostOn('2027-10-01');
    const event = await host.createEvent({
      location: BERLIN,
      startAt: '2027-10-31T02:30:00+01:00',
    });

    const saved = await host.updateEvent(event, { startAt: '2027-10-31T02:30' });

    expect(saved.startAt).toBe('2027-10-31T02:30:00+01:00');
  });
});

describe('when an event moves to another zone', () => {
  test('a time sent with the move is read at the new place', async () => {
    const host = await hostOn('2027-03-01');
    const event = await host.createEvent({ location: LONDON, startAt: '2027-03-20T18:00' });

    const moved = await host.updateEvent(event, { location: BERLIN, startAt: '2027-03-20T18:00' });

    expect(moved.startAt).toBe('2027-03-20T18:00:00+01:00');
  });

  test('a time that is not sent keeps its instant', async () => {
    const host = await hostOn('2027-03-01');
    const event = await host.createEvent({ location: LONDON, startAt: '2027-03-20T18:00' });

    const moved = await host.updateEvent(event, { location: BERLIN });

    expect(moved.startAt).toBe('2027-03-20T19:00:00+01:00');
  });
});
