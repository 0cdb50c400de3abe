import { expect, test } from 'vitest';
import { roundedDistanceKm, snapToGrid } from './geo';

const point = (latitude, longitude) => ({ latitude, longitude });

test('Paris is 344 km from London', () => {
  expect(roundedDistanceKm(point(48.8566, 2.3522), point(51.5074, -0.1278))).toBe(344);
});

test('900 m is under a kilometre, not rounded up to one', () => {
  expect(roundedDistanceKm(point(0, 0), point(0.0081, 0))).toBe(0);
});

test('distance takes the short way across longitude 180', () => {
  expect(roundedDistanceKm(point(0, 179.99), point(0, -179.99))).toBe(2);
});

test('two doors in one cell snap to the same point', () => {
  expect(snapToGrid(point(41.8801, -87.6301))).toEqual(snapToGrid(point(41.8849, -87.6349)));
});

test('the edge of the globe snaps to a point that is on it', () => {
  expect(snapToGrid(point(90, 180))).toEqual(point(89.9975, 179.9975));
});
