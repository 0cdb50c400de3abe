import { expect, test } from 'vitest';
import { areaFor } from './area';
import { contains, toBbox } from './bounds';

function viewportAt(longitude, zoom = 13) {
  const reach = 0.05 * 2 ** (13 - zoom);
  const bounds = { west: longitude - reach, south: -reach, east: longitude + reach, north: reach };
  return { centre: { latitude: 0, longitude }, zoom, bounds };
}

test('a small pan keeps the area', () => {
  const area = areaFor(viewportAt(10), null);

  expect(areaFor(viewportAt(10.02), area)).toBe(area);
});

test('a small pan over longitude 180 keeps the area', () => {
  const area = areaFor(viewportAt(179.99), null);

  expect(areaFor(viewportAt(-179.99), area)).toBe(area);
});

test('a pan past the margin takes a new area', () => {
  const area = areaFor(viewportAt(10), null);

  expect(areaFor(viewportAt(10.05), area).bounds.east).toBeGreaterThan(10.1);
});

test('zooming in takes a smaller area', () => {
  const area = areaFor(viewportAt(10), null);

  expect(areaFor(viewportAt(10, 14), area).bounds.east).toBeLessThan(area.bounds.east);
});

test('two members in one grid cell ask for the same area', () => {
  expect(areaFor(viewportAt(10.001), null)).toEqual(areaFor(viewportAt(10.004), null));
});

test('an area across longitude 180 is asked for with its west beyond its east', () => {
  expect(toBbox({ west: 179, south: -1, east: 181, north: 1 })).toBe('179,-1,-179,1');
});

test('an area across longitude 180 contains points on both sides', () => {
  const { bounds } = areaFor(viewportAt(180), null);

  const isInside = (longitude) => contains(bounds, { latitude: 0, longitude });
  expect([179.99, -179.99, 0].filter(isInside)).toEqual([179.99, -179.99]);
});

test('an area wider than the globe is asked for as the globe', () => {
  expect(toBbox(areaFor(viewportAt(30, 1), null).bounds)).toBe('-180,-90,180,90');
});
