import { api, MAX_PINS, snapToGrid } from '@hereabouts/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpWorld } from '../world';

const world = setUpWorld();

const CHICAGOLAND = '-88.2,41.5,-87.2,42.3';
const SUBURB = { latitude: 42.2013, longitude: -88.1013 };

/** `count` events along a line through the Loop. The API would refuse so many from one host. */
async function crowdTheLoop(host, count) {
  const { id } = await host.createEvent();
  await sql`
    insert into events (
      host_id, title, category, start_at, finish_at, time_zone, place_name, visibility,
      participant_count, created_at, location, pin
    )
    select host_id, title, category, start_at, finish_at, time_zone, place_name, visibility,
      participant_count, created_at, pin + point(0, step * 0.0002), pin + point(0, step * 0.0002)
    from events, generate_series(2, ${count}::integer) as step
    where id = ${id}
  `.execute(world.server.ctx.db);
}

function look(member, query = {}) {
  return member.call(api.getMapEvents, { query: { bbox: CHICAGOLAND, ...query } });
}

function totalOf({ events, cells }) {
  return cells.reduce((sum, { count }) => sum + count, events.length);
}

test('500 events all come as pins', async () => {
  const host = await world.member();
  await crowdTheLoop(host, MAX_PINS);

  const { events, cells } = await look(host);

  expect(events).toHaveLength(500);
  expect(cells).toEqual([]);
});

test.each([
  ['a city', CHICAGOLAND],
  ['the globe', '-180,-90,180,90'],
  ['a view across longitude 180', '170,0,-60,60'],
])('501 events are all counted in the cells of %s', async (_, bbox) => {
  const host = await world.member();
  await crowdTheLoop(host, MAX_PINS + 1);

  const content = await look(host, { bbox });

  expect(content.events).toEqual([]);
  expect(totalOf(content)).toBe(501);
});

test('an event that is alone in its cell stays a pin', async () => {
  const host = await world.member();
  await crowdTheLoop(host, MAX_PINS);
  await host.createEvent({ title: 'Far out', location: SUBURB });

  const content = await look(host);

  expect(content.events).toMatchObject([{ title: 'Far out' }]);
  expect(totalOf(content)).toBe(501);
});

test('a cell’s bounds do not give away the door of a private event', async () => {
  const [host, outsider] = await world.members(2);
  await crowdTheLoop(host, MAX_PINS);
  await host.createEvent({ visibility: 'private', location: SUBURB });
  await host.createEvent({ visibility: 'private', location: SUBURB });

  const { cells } = await look(outsider);

  const { latitude, longitude } = snapToGrid(SUBURB);
  expect(cells).toContainEqual({
    count: 2,
    location: { latitude, longitude },
    bounds: { west: longitude, south: latitude, east: longitude, north: latitude },
  });
});

test('cells do not count the events of a blocked host', async () => {
  const [host, blocked, viewer] = await world.members(3);
  await crowdTheLoop(host, 600);
  await blocked.createEvent();

  await viewer.block(blocked);

  expect(totalOf(await look(viewer))).toBe(600);
});

test('cells count only the chosen categories', async () => {
  const host = await world.member();
  await crowdTheLoop(host, 600);
  await host.createEvent({ category: 'nightlife' });

  expect(totalOf(await look(host, { categories: 'food_drink' }))).toBe(600);
});
