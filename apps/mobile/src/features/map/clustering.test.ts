import { array, assert, constantFrom, integer, property, record } from 'fast-check';
import { expect, test } from 'vitest';
import { ZOOM } from '../../device/maps';
import { boundsAt } from './bounds';
import { countIn, indexContent, marksIn } from './clustering';
import { pointsApart } from './fan-out';

const GLOBE = { west: -180, south: -90, east: 180, north: 90 };
const SPOT = { latitude: 41.8837, longitude: -87.6325 };
const PIN_WIDTH = 44;

let nextId = 0;

function eventsAt(location, count = 1) {
  return Array.from({ length: count }, () => ({ id: String(nextId++), location }));
}

function metresNorthOf({ latitude, longitude }, metres) {
  return { latitude: latitude + metres / 111_195, longitude };
}

function marksAt(zoom, events, cells = []) {
  return marksIn(indexContent({ events, cells }), GLOBE, zoom);
}

function narrowestGap(pins, zoom) {
  const gaps = pins.flatMap((pin, index) =>
    pins.slice(index + 1).map((other) => pointsApart(pin.point, other.point, zoom)),
  );
  return Math.min(...gaps);
}

test('pins that would overlap become one cluster around them', () => {
  const nextBlock = metresNorthOf(SPOT, 200);

  const { pins, clusters } = marksAt(ZOOM.city, [...eventsAt(SPOT), ...eventsAt(nextBlock)]);

  expect(pins).toEqual([]);
  expect(clusters).toMatchObject([
    { count: 2, bounds: { south: SPOT.latitude, north: nextBlock.latitude } },
  ]);
});

test('a counted cell adds its whole count to a cluster', () => {
  const cell = { count: 700, location: SPOT, bounds: boundsAt(SPOT) };

  expect(marksAt(ZOOM.city, eventsAt(SPOT), [cell]).clusters).toMatchObject([{ count: 701 }]);
});

test.each([2, 3, 8, 12, 60])('%i pins on one spot fan out clear of each other', (count) => {
  const { pins } = marksAt(ZOOM.street, eventsAt(SPOT, count));

  expect(pins).toHaveLength(count);
  expect(narrowestGap(pins, ZOOM.street)).toBeGreaterThan(PIN_WIDTH);
});

test.each([0, 41.9, 64.1])(
  'two fans of 12, 60 m apart at latitude %d, do not overlap',
  (latitude) => {
    const spot = { ...SPOT, latitude };
    const events = [...eventsAt(spot, 12), ...eventsAt(metresNorthOf(spot, 60), 12)];

    const { pins } = marksAt(ZOOM.street, events);

    expect(pins).toHaveLength(24);
    expect(narrowestGap(pins, ZOOM.street)).toBeGreaterThan(PIN_WIDTH);
  },
);

test('a lone pin beside a fan keeps its true place', () => {
  const [lone] = eventsAt(metresNorthOf(SPOT, 35));

  const { pins } = marksAt(ZOOM.street, [...eventsAt(SPOT, 12), lone]);

  expect(pins).toContainEqual({ event: lone, point: lone.location });
});

test('a fan stays as it is when the same events arrive in another order', () => {
  const events = eventsAt(SPOT, 5);

  expect(marksAt(ZOOM.street, events.toReversed())).toEqual(marksAt(ZOOM.street, events));
});

const crowds = array(
  record({ metres: integer({ min: 0, max: 400 }), count: integer({ min: 1, max: 12 }) }),
).map((spots) =>
  spots.flatMap(({ metres, count }) => eventsAt(metresNorthOf(SPOT, metres), count)),
);

test('every event is drawn or counted exactly once, at any zoom', () => {
  const accountsForAll = property(crowds, integer({ min: 2, max: 20 }), (events, zoom) => {
    const { pins, clusters } = marksAt(zoom, events);
    expect(pins.length + countIn(clusters)).toBe(events.length);
  });

  assert(accountsForAll, { seed: 1 });
});

test('no two pins overlap at street level or closer', () => {
  const keepsPinsApart = property(crowds, constantFrom(18, 18.25, 19, 20), (events, zoom) => {
    expect(narrowestGap(marksAt(zoom, events).pins, zoom)).toBeGreaterThan(PIN_WIDTH);
  });

  assert(keepsPinsApart, { seed: 1 });
});
