import { expect, test } from 'vitest';
import { setUpWorld } from '../world';

const world = setUpWorld();

const THE_LOOP = '-87.65,41.87,-87.61,41.9';
const BERLIN = { latitude: 52.52, longitude: 13.405 };

async function watch(bbox) {
  const socket = await (await world.member()).connect();
  await socket.ask('map:watch', { bbox });
  return socket;
}

test.each([
  ['a street', '-87.633,41.883,-87.632,41.884'],
  ['a city', '-88.2,41.5,-87.2,42.3'],
  ['the globe', '-180,-90,180,90'],
  ['a view across longitude 180', '170,0,-60,60'],
])('someone who watches %s hears once of a new event in it', async (_, bbox) => {
  const host = await world.member();
  const socket = await watch(bbox);

  const event = await host.createEvent();

  expect(await socket.received('event:update')).toEqual([{ eventId: event.id }]);
});

test('an event in another city goes unheard', async () => {
  const host = await world.member();
  const socket = await watch(THE_LOOP);

  await host.createEvent({ location: BERLIN });

  expect(await socket.received('event:update')).toEqual([]);
});

test.each([
  ['another area', '13.3,52.4,13.5,52.6'],
  ['none', null],
])('watching %s ends the news from the last one', async (_, bbox) => {
  const host = await world.member();
  const socket = await watch(THE_LOOP);

  await socket.ask('map:watch', { bbox });
  await host.createEvent();

  expect(await socket.received('event:update')).toEqual([]);
});

test('an event that moves away is announced where it was', async () => {
  const host = await world.member();
  const event = await host.createEvent();
  const socket = await watch(THE_LOOP);

  await host.updateEvent(event, { location: BERLIN });

  expect(await socket.received('event:update')).toEqual([{ eventId: event.id }]);
});
