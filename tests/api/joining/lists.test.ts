import { api, PAGE_SIZE } from '@hereabouts/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let host, me, other;

beforeEach(async () => {
  [host, me, other] = await world.members(3);
});

describe('plans', () => {
  async function planIds(period) {
    const { events } = await me.call(api.getPlans, { query: { period } });
    return events.map(({ id }) => id);
  }

  test('what I host, have joined or asked to join comes soonest first', async () => {
    const hosted = await me.createEvent({ startAt: world.timeIn(3 * DAY) });
    const joined = await host.createEvent({ startAt: world.timeIn(DAY) });
    const asked = await host.createEvent({ startAt: world.timeIn(2 * DAY), visibility: 'private' });
    await me.join(asked);
    await me.join(joined);

    expect(await planIds('upcoming')).toEqual([joined.id, asked.id, hosted.id]);
  });

  test('an event that I left is no plan', async () => {
    const event = await host.createEvent();
    await me.join(event);
    await me.leave(event);

    expect(await planIds('upcoming')).toEqual([]);
  });

  test('a running event is still upcoming, and ended ones are past, latest first', async () => {
    const first = await me.createEvent({ startAt: world.timeIn(HOUR) });
    const second = await me.createEvent({ startAt: world.timeIn(2 * HOUR) });
    const running = await me.createEvent({ startAt: world.timeIn(5 * HOUR) });

    await world.advanceClock(6 * HOUR);

    expect(await planIds('upcoming')).toEqual([running.id]);
    expect(await planIds('past')).toEqual([second.id, first.id]);
  });

  test('a declined request shows until the event is over, and then is forgotten', async () => {
    const event = await host.createEvent({ visibility: 'private' });
    await me.join(event);
    await host.decline(event, me);
    expect(await planIds('upcoming')).toEqual([event.id]);

    await world.advanceClock(DAY);

    expect(await planIds('past')).toEqual([]);
  });

  test('waiting requests are counted over the events that can still answer them', async () => {
    const [first, second, cancelled] = await Promise.all(
      [1, 2, 3].map(() => me.createEvent({ visibility: 'private' })),
    );
    await Promise.all([first, second, cancelled].map((event) => other.join(event)));
    await me.cancelEvent(cancelled);

    expect(await me.call(api.getPlans)).toMatchObject({ waitingRequestCount: 2 });
  });
});

describe('the guest list', () => {
  let event;

  beforeEach(async () => {
    event = await host.createEvent();
  });

  function readGuests(offset) {
    return me.call(api.getParticipants, { params: { id: event.id }, query: { offset } });
  }

  function idsOf({ participants }) {
    return participants.map(({ member }) => member.id);
  }

  test('the host comes first, then me, my friends and the rest', async () => {
    const friend = await world.member();
    await me.befriend(friend);
    for (const member of [other, friend, me]) await member.join(event);

    expect(idsOf(await readGuests())).toEqual([host.id, me.id, friend.id, other.id]);
  });

  test('the event names my friends who are going', async () => {
    await me.befriend(other);
    await other.join(event);

    expect(await me.getEvent(event)).toMatchObject({ friendsGoing: [{ id: other.id }] });
  });

  test('a blocked guest is left out, while the count stays true', async () => {
    await other.join(event);
    await other.block(me);

    expect(idsOf(await readGuests())).toEqual([host.id]);
    expect(await me.getEvent(event)).toMatchObject({
      participants: [{ id: host.id }],
      participantCount: 2,
    });
  });

  test('a long list comes in pages that hold everyone once', async () => {
    const crowd = await world.members(PAGE_SIZE);
    await Promise.all(crowd.map((member) => member.join(event)));

    const first = await readGuests();
    const second = await readGuests(first.nextOffset);

    const everyone = [host, ...crowd].map(({ id }) => id);
    expect([...idsOf(first), ...idsOf(second)].sort()).toEqual(everyone.sort());
    expect(second.nextOffset).toBeNull();
  });
});
