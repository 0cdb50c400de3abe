import { snapToGrid } from '@hereabouts/contract';
import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();

const NAVY_PIER = { latitude: 41.8918, longitude: -87.6042 };

test('an edit changes only the fields that it names', async () => {
  const host = await world.member();
  const event = await host.createEvent({
    description: 'Bring cash',
    endAt: world.timeIn(4 * HOUR),
    maxParticipants: 8,
  });

  const edited = await host.updateEvent(event, { title: 'Tacos and churros' });

  expect(edited).toEqual({ ...event, title: 'Tacos and churros' });
});

test('null takes away the end time and the limit', async () => {
  const host = await world.member();
  const event = await host.createEvent({ endAt: world.timeIn(4 * HOUR), maxParticipants: 8 });

  const edited = await host.updateEvent(event, { endAt: null, maxParticipants: null });

  expect(edited).toMatchObject({ endAt: null, maxParticipants: null });
});

test('a guest cannot edit', async () => {
  const [host, guest] = await world.members(2);
  const event = await guest.join(await host.createEvent());

  await expect(guest.updateEvent(event, { title: 'Mine now' })).rejects.toMatchObject({
    code: 'host_only',
  });
});

test('a replaced cover is no longer served', async () => {
  const host = await world.member();
  const event = await host.createEvent({ coverUrl: await host.upload('cover') });

  await host.updateEvent(event, { coverUrl: await host.upload('cover') });

  expect(await host.canLoad(event.coverUrl)).toBe(false);
});

test('a cover that is sent again stays', async () => {
  const host = await world.member();
  const event = await host.createEvent({ coverUrl: await host.upload('cover') });

  await host.updateEvent(event, { coverUrl: event.coverUrl });

  expect(await host.canLoad(event.coverUrl)).toBe(true);
});

describe('times', () => {
  test('ten minutes before the start, the host can still fix the description', async () => {
    const host = await world.member();
    const event = await host.createEvent({ startAt: world.timeIn(HOUR) });
    await world.advanceClock(50 * MINUTE);

    const edited = await host.updateEvent(event, { startAt: event.startAt, description: 'Gate B' });

    expect(edited.description).toBe('Gate B');
  });

  test('a changed start must be 15 minutes away', async () => {
    const host = await world.member();
    const event = await host.createEvent();

    await expect(
      host.updateEvent(event, { startAt: world.timeIn(10 * MINUTE) }),
    ).rejects.toMatchObject({
      fields: { startAt: 'Start at least 15 minutes from now' },
    });
  });

  test('the start cannot move past the end', async () => {
    const host = await world.member();
    const event = await host.createEvent({ endAt: world.timeIn(4 * HOUR) });

    await expect(
      host.updateEvent(event, { startAt: world.timeIn(5 * HOUR) }),
    ).rejects.toMatchObject({
      fields: { endAt: 'End after the start' },
    });
  });

  test('a running event cannot be given an end in the past', async () => {
    const host = await world.member();
    const event = await host.createEvent({ startAt: world.timeIn(HOUR) });
    await world.advanceClock(2 * HOUR);

    await expect(host.updateEvent(event, { endAt: world.timeIn(-MINUTE) })).rejects.toMatchObject({
      fields: { endAt: 'Choose an end that is still to come' },
    });
  });
});

describe('the limit', () => {
  test('can be lowered to the number going', async () => {
    const [host, guest] = await world.members(2);
    const event = await guest.join(await host.createEvent());

    const edited = await host.updateEvent(event, { maxParticipants: 2 });

    expect(edited.maxParticipants).toBe(2);
  });

  test('cannot go below the number going', async () => {
    const [host, ...guests] = await world.members(3);
    const event = await host.createEvent();
    await Promise.all(guests.map((guest) => guest.join(event)));

    await expect(host.updateEvent(event, { maxParticipants: 2 })).rejects.toMatchObject({
      fields: { maxParticipants: '3 people are going, so the limit can’t be lower' },
    });
  });
});

describe('visibility', () => {
  test('turning private hides the details and the exact pin from outsiders', async () => {
    const [host, outsider] = await world.members(2);
    const event = await host.createEvent({ location: NAVY_PIER });

    await host.updateEvent(event, { visibility: 'private' });

    expect(await outsider.getEvent(event)).toMatchObject({
      title: 'Private event',
      location: snapToGrid(NAVY_PIER),
    });
  });

  test('turning private keeps the guests', async () => {
    const [host, guest] = await world.members(2);
    const event = await guest.join(await host.createEvent());

    await host.updateEvent(event, { visibility: 'private' });

    expect(await guest.getEvent(event)).toMatchObject({
      participation: 'joined',
      detailsHidden: false,
    });
  });

  test('a private event that moves keeps a coarse pin', async () => {
    const [host, outsider] = await world.members(2);
    const event = await host.createEvent({ visibility: 'private' });

    await host.updateEvent(event, { location: NAVY_PIER });

    expect((await outsider.getEvent(event)).location).toEqual(snapToGrid(NAVY_PIER));
  });

  test('a private event can turn public while the host is alone', async () => {
    const host = await world.member();
    const event = await host.createEvent({ visibility: 'private' });

    const edited = await host.updateEvent(event, { visibility: 'public' });

    expect(edited.visibility).toBe('public');
  });

  test('it stays private once someone has asked to join', async () => {
    const [host, asker] = await world.members(2);
    const event = await asker.join(await host.createEvent({ visibility: 'private' }));

    await expect(host.updateEvent(event, { visibility: 'public' })).rejects.toMatchObject({
      fields: { visibility: expect.stringContaining('stays private') },
    });
  });

  test('it stays private after its only guest has left', async () => {
    const [host, guest] = await world.members(2);
    const event = await guest.join(await host.createEvent({ visibility: 'private' }));
    await host.approve(event, guest);
    await guest.leave(event);

    await expect(host.updateEvent(event, { visibility: 'public' })).rejects.toMatchObject({
      fields: { visibility: expect.stringContaining('stays private') },
    });
  });
});
