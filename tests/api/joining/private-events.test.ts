import { api, appPaths, snapToGrid } from '@hereabouts/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
const DOOR = { latitude: 41.891234, longitude: -87.641234 };
let host, insider, member, socket, event, chatPhotoUrl;

beforeEach(async () => {
  [host, member] = await world.members(2);
  insider = await world.member({ displayName: 'Secret guest' });
  event = await host.createEvent({
    visibility: 'private',
    title: 'Secret title',
    description: 'Secret description',
    placeName: 'Secret address',
    location: DOOR,
    coverUrl: await host.upload('cover'),
  });
  await admit(insider);
  chatPhotoUrl = await insider.upload('chat');
  await insider.send(event.conversationId, { text: 'Secret message', photoUrl: chatPhotoUrl });
  await member.call(api.registerPushToken, { body: { token: member.id, platform: 'ios' } });
  socket = await member.connect();
  await socket.ask('event:watch', { eventIds: [event.id] });
});

async function admit(guest) {
  await guest.join(event);
  await host.approve(event, guest);
}

/** Every reply that could mention the event, refusals included. */
function readEverything() {
  const paths = [
    `/events/${event.id}`,
    `/events/${event.id}/participants`,
    `/events/${event.id}/requests`,
    '/events?bbox=-88,41,-87,42',
    '/plans?period=upcoming',
    '/plans?period=past',
    `/users/${host.id}`,
    '/conversations',
    `/conversations/${event.conversationId}`,
    `/conversations/${event.conversationId}/messages`,
    appPaths.event(event.id),
  ];
  return Promise.all(paths.map(async (path) => (await member.http.get(path)).data));
}

/** The socket events, mail and pushes that reached the member since this was last called. */
async function takeEverythingSent() {
  await world.finishJobs();
  await socket.received('notice');
  const { mailbox, push } = world.server;
  return [
    socket.heard.splice(0),
    mailbox.received.splice(0).filter(({ to }) => to === member.email),
    push.sent.splice(0).filter(({ token }) => token === member.id),
  ];
}

function secretsIn(...found) {
  const secrets = {
    text: 'Secret',
    latitude: '41.891',
    longitude: '-87.641',
    cover: event.coverUrl,
    guest: insider.id,
    chat: event.conversationId,
  };
  return Object.keys(secrets).filter((name) => JSON.stringify(found).includes(secrets[name]));
}

const OUTSIDERS = [
  { who: 'a stranger', before: () => null, stepOut: () => member.getEvent(event) },
  { who: 'a member who asked', before: () => null, stepOut: () => member.join(event) },
  {
    who: 'a member who withdrew',
    before: () => member.join(event),
    stepOut: () => member.leave(event),
  },
  {
    who: 'a declined member',
    before: () => member.join(event),
    stepOut: () => host.decline(event, member).then(() => null),
  },
  { who: 'a guest who left', before: () => admit(member), stepOut: () => member.leave(event) },
  {
    who: 'a removed guest',
    before: () => admit(member),
    stepOut: () => host.remove(event, member).then(() => null),
  },
];

describe.each(OUTSIDERS)('$who', ({ before, stepOut }) => {
  let ownReply;

  beforeEach(async () => {
    await before();
    await takeEverythingSent();
    ownReply = await stepOut();
  });

  test('finds no detail in any reply, before or after the end', async () => {
    const upcoming = await readEverything();
    await world.advanceClock(DAY);

    expect(secretsIn(ownReply, upcoming, await readEverything())).toEqual([]);
  });

  test('is sent no detail by socket, mail or push', async () => {
    await insider.send(event.conversationId, 'Secret plans');
    await host.updateEvent(event, { startAt: world.timeIn(5 * HOUR), placeName: 'Secret annex' });
    await host.cancelEvent(event);

    expect(secretsIn(await takeEverythingSent())).toEqual([]);
  });

  test('can load neither the cover nor a photo from the chat', async () => {
    expect(await member.canLoad(event.coverUrl)).toBe(false);
    expect(await member.canLoad(chatPhotoUrl)).toBe(false);
  });
});

test('an outsider sees the category, times, seats, host and the centre of the cell', async () => {
  expect(await member.getEvent(event)).toMatchObject({
    title: 'Private event',
    category: event.category,
    startAt: event.startAt,
    participantCount: 2,
    host: { id: host.id },
    location: snapToGrid(DOOR),
  });
});

test('an outsider is not told that a friend is going', async () => {
  await member.befriend(insider);

  expect(await member.getEvent(event)).toMatchObject({ friendsGoing: [] });
});

test('an outsider’s distance is measured to the cell, not the door', async () => {
  // 0.97 km from the door, and 1.11 km from the centre of its cell.
  const neighbour = await world.member({ position: { latitude: 41.8825, longitude: -87.6425 } });

  expect(await neighbour.getEvent(event)).toMatchObject({ distanceKm: 1 });
  await admit(neighbour);
  expect(await neighbour.getEvent(event)).toMatchObject({ distanceKm: 0 });
});

test('approval reveals every detail', async () => {
  await admit(member);

  expect(secretsIn(await readEverything())).toEqual([
    'text',
    'latitude',
    'longitude',
    'cover',
    'guest',
    'chat',
  ]);
  expect(await member.canLoad(event.coverUrl)).toBe(true);
});

test('a removed guest’s app is told to forget what it has cached', async () => {
  await admit(member);

  await host.remove(event, member);

  expect(await socket.received('visibility:update')).toHaveLength(1);
});
