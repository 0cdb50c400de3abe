import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { HOUR } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let host, guest, other;

beforeEach(async () => {
  [host, guest, other] = await world.members(3);
});

describe('joining', () => {
  test('one call takes a seat and opens the chat', async () => {
    const event = await host.createEvent();

    expect(await guest.join(event)).toMatchObject({
      participation: 'joined',
      participantCount: 2,
      conversationId: event.conversationId,
    });
  });

  test('the new guest is the first face that they see', async () => {
    const event = await host.createEvent();

    const { participants } = await guest.join(event);

    expect(participants.map(({ id }) => id)).toEqual([guest.id, host.id]);
  });

  test('a full event answers 409', async () => {
    const event = await host.createEvent({ maxParticipants: 2 });
    await other.join(event);

    await expect(guest.join(event)).rejects.toMatchObject({ status: 409, code: 'event_full' });
  });

  test('repeating the join that took the last seat is harmless', async () => {
    const event = await host.createEvent({ maxParticipants: 2 });
    await guest.join(event);

    expect(await guest.join(event)).toMatchObject({ participation: 'joined', participantCount: 2 });
  });

  test('an event can be joined after it has started', async () => {
    const event = await host.createEvent({ startAt: world.timeIn(HOUR) });
    await world.advanceClock(2 * HOUR);

    expect(await guest.join(event)).toMatchObject({ participation: 'joined' });
  });

  test('an ended event says so, even when it is full', async () => {
    const event = await host.createEvent({ startAt: world.timeIn(HOUR), maxParticipants: 2 });
    await other.join(event);
    await world.advanceClock(4 * HOUR);

    await expect(guest.join(event)).rejects.toMatchObject({ status: 410, code: 'event_ended' });
  });

  test('a cancelled event says so, even when it is full', async () => {
    const event = await host.createEvent({ maxParticipants: 2 });
    await other.join(event);
    await host.cancelEvent(event);

    await expect(guest.join(event)).rejects.toMatchObject({ status: 410, code: 'event_cancelled' });
  });

  test('the event of a host who blocked the member is not available, even when it is full', async () => {
    const event = await host.createEvent({ maxParticipants: 2 });
    await other.join(event);
    await host.block(guest);

    await expect(guest.join(event)).rejects.toMatchObject({ status: 404 });
  });

  test('an unknown event is not available', async () => {
    await expect(guest.join({ id: randomUUID() })).rejects.toMatchObject({
      code: 'event_not_available',
    });
  });
});

describe('leaving', () => {
  test('leaving gives up the seat and the chat', async () => {
    const event = await host.createEvent();
    await guest.join(event);

    expect(await guest.leave(event)).toMatchObject({
      participation: 'left',
      participantCount: 1,
      conversationId: null,
    });
  });

  test('leaving twice frees one seat', async () => {
    const event = await host.createEvent();
    await guest.join(event);
    await guest.leave(event);

    expect(await guest.leave(event)).toMatchObject({ participantCount: 1 });
  });

  test('a member who left can join again', async () => {
    const event = await host.createEvent();
    await guest.join(event);
    await guest.leave(event);

    expect(await guest.join(event)).toMatchObject({ participation: 'joined', participantCount: 2 });
  });

  test('a member who left has no claim to their old seat', async () => {
    const event = await host.createEvent({ maxParticipants: 2 });
    await guest.join(event);
    await guest.leave(event);
    await other.join(event);

    await expect(guest.join(event)).rejects.toMatchObject({ code: 'event_full' });
  });

  test('the host cannot leave', async () => {
    const event = await host.createEvent();

    await expect(host.leave(event)).rejects.toMatchObject({ code: 'host_cannot_leave' });
  });

  test('the guest list of an ended event is final', async () => {
    const event = await host.createEvent({ startAt: world.timeIn(HOUR) });
    await guest.join(event);
    await world.advanceClock(4 * HOUR);

    await expect(guest.leave(event)).rejects.toMatchObject({ code: 'event_ended' });
    await expect(host.remove(event, guest)).rejects.toMatchObject({ code: 'event_ended' });
  });
});

describe('removing', () => {
  let event;

  beforeEach(async () => {
    event = await host.createEvent();
    await guest.join(event);
  });

  test('a removed guest loses the seat and the chat', async () => {
    await host.remove(event, guest);

    expect(await guest.getEvent(event)).toMatchObject({
      participation: 'removed',
      participantCount: 1,
      conversationId: null,
    });
  });

  test('removing twice frees one seat', async () => {
    await host.remove(event, guest);

    expect(await host.remove(event, guest)).toMatchObject({ participantCount: 1 });
  });

  test('leaving does not let a removed guest back in', async () => {
    await host.remove(event, guest);
    await guest.leave(event);

    await expect(guest.join(event)).rejects.toMatchObject({ code: 'removed_from_event' });
  });

  test('leaving just before a removal does not dodge it', async () => {
    await guest.leave(event);
    await host.remove(event, guest);

    await expect(guest.join(event)).rejects.toMatchObject({ code: 'removed_from_event' });
  });

  test('only the host removes guests', async () => {
    await other.join(event);

    await expect(other.remove(event, guest)).rejects.toMatchObject({ code: 'host_only' });
  });

  test('the host cannot remove themselves', async () => {
    await expect(host.remove(event, host)).rejects.toMatchObject({ code: 'host_cannot_leave' });
  });

  test('someone who never came cannot be removed', async () => {
    await expect(host.remove(event, other)).rejects.toMatchObject({ code: 'not_a_guest' });
  });
});
