import { hideEvent } from '@hereabouts/server/src/features/events/close-events';
import { recordEndings } from '@hereabouts/server/src/features/events/record-endings';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();

describe('a change', () => {
  test('of time reaches guests by email, by the clock at the place', async () => {
    const [host, guest] = await world.members(2);
    const event = await guest.join(await host.createEvent({ title: 'Tacos' }));

    await host.updateEvent(event, { startAt: `${world.timeIn(5 * DAY).slice(0, 10)}T19:30` });

    expect(await world.mailTo(guest.email)).toMatchObject([
      { subject: 'Tacos has a new time', text: expect.stringContaining('7:30 PM') },
    ]);
  });

  test('of place reaches guests in the open app', async () => {
    const [host, guest] = await world.members(2);
    const event = await guest.join(await host.createEvent({ title: 'Tacos' }));
    const socket = await guest.connect();

    await host.updateEvent(event, { placeName: 'Navy Pier' });

    expect(await socket.received('notice')).toMatchObject([
      { title: 'Tacos has a new place', body: expect.stringContaining('Navy Pier') },
    ]);
  });

  test('of title alone tells no one, though time and place are sent along', async () => {
    const [host, guest] = await world.members(2);
    const event = await guest.join(await host.createEvent());
    const { startAt, location, placeName } = event;

    await host.updateEvent(event, { title: 'Churros', startAt, location, placeName });

    expect(await world.mailTo(guest.email)).toEqual([]);
  });

  test('of a private event’s address is kept from those who only asked', async () => {
    const [host, asker] = await world.members(2);
    const event = await asker.join(await host.createEvent({ visibility: 'private' }));

    await host.updateEvent(event, { placeName: '12 Hidden Lane' });

    expect(await world.mailTo(asker.email)).toEqual([]);
  });
});

describe('cancelling', () => {
  test('shows to guests', async () => {
    const [host, guest] = await world.members(2);
    const event = await guest.join(await host.createEvent());

    await host.cancelEvent(event);

    expect((await guest.getEvent(event)).status).toBe('cancelled');
  });

  test('twice tells each guest once', async () => {
    const [host, guest] = await world.members(2);
    const event = await guest.join(await host.createEvent({ title: 'Tacos' }));

    await Promise.all([host.cancelEvent(event), host.cancelEvent(event)]);

    expect(await world.mailTo(guest.email)).toMatchObject([{ subject: 'Tacos was cancelled' }]);
  });

  test('tells those still waiting, without the private title', async () => {
    const [host, asker] = await world.members(2);
    const event = await asker.join(
      await host.createEvent({ title: 'Secret supper', visibility: 'private' }),
    );

    await host.cancelEvent(event);

    expect(await world.mailTo(asker.email)).toMatchObject([
      {
        subject: 'An event you asked to join was cancelled',
        text: expect.not.stringContaining('Secret'),
      },
    ]);
  });

  test('is for the host only', async () => {
    const [host, guest] = await world.members(2);
    const event = await guest.join(await host.createEvent());

    await expect(guest.cancelEvent(event)).rejects.toMatchObject({ code: 'host_only' });
  });

  test('ends editing', async () => {
    const host = await world.member();
    const event = await host.cancelEvent(await host.createEvent());

    await expect(host.updateEvent(event, { title: 'Back on' })).rejects.toMatchObject({
      code: 'event_cancelled',
    });
  });
});

describe('hiding', () => {
  test('tells the host and the guests', async () => {
    const [host, guest] = await world.members(2);
    const event = await guest.join(await host.createEvent({ title: 'Tacos' }));

    await hideEvent(world.server.ctx, event.id);

    expect(await world.mailTo(host.email)).toMatchObject([{ subject: 'Tacos was taken down' }]);
    expect(await world.mailTo(guest.email)).toMatchObject([{ subject: 'Tacos was taken down' }]);
  });

  test('an event that is over tells no one', async () => {
    const [host, guest] = await world.members(2);
    const event = await guest.join(await host.createEvent());
    await world.advanceClock(DAY);

    await hideEvent(world.server.ctx, event.id);

    expect(await world.mailTo(guest.email)).toEqual([]);
  });
});

describe('ending', () => {
  test.each([
    ['scheduled', 179],
    ['ended', 181],
  ])('without an end time, an event is %s %i minutes after its start', async (status, minutes) => {
    const host = await world.member();
    const event = await host.createEvent({ startAt: world.timeIn(HOUR) });

    await world.advanceClock(HOUR + minutes * MINUTE);

    expect((await host.getEvent(event)).status).toBe(status);
  });

  test('an event that was extended runs until its new end', async () => {
    const host = await world.member();
    const event = await host.createEvent({ startAt: world.timeIn(HOUR) });
    await host.updateEvent(event, { endAt: world.timeIn(8 * HOUR) });

    await world.advanceClock(7 * HOUR);

    expect((await host.getEvent(event)).status).toBe('scheduled');
  });

  test('an ended event cannot be cancelled', async () => {
    const host = await world.member();
    const event = await host.createEvent();
    await world.advanceClock(DAY);

    await expect(host.cancelEvent(event)).rejects.toMatchObject({ code: 'event_ended' });
  });

  test('an ended event cannot be moved into the future', async () => {
    const host = await world.member();
    const event = await host.createEvent();
    await world.advanceClock(DAY);

    await expect(host.updateEvent(event, { startAt: world.timeIn(DAY) })).rejects.toMatchObject({
      code: 'event_ended',
    });
  });

  test('open apps hear once of each event that has ended', async () => {
    const host = await world.member();
    const over = await host.createEvent();
    await host.createEvent({ startAt: world.timeIn(2 * DAY) });
    const socket = await host.connect();
    await world.advanceClock(DAY);

    await recordEndings.run(world.server.ctx);
    await recordEndings.run(world.server.ctx);
    await world.finishJobs();

    expect(await socket.received('event:update')).toEqual([{ eventId: over.id }]);
  });
});
