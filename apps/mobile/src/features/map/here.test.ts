import { expect, test } from 'vitest';
import { whatIsHere } from './here';

const VIEW = { west: 0, south: 0, east: 1, north: 1 };
const INSIDE = { latitude: 0.5, longitude: 0.5 };
const OUTSIDE = { latitude: 0.5, longitude: 1.2 };

const content = {
  events: [{ location: INSIDE }, { location: OUTSIDE }],
  cells: [
    { count: 20, location: INSIDE },
    { count: 300, location: INSIDE },
    { count: 4000, location: OUTSIDE },
  ],
};

test('the count takes in the pins and the cells that are in view', () => {
  expect(whatIsHere(content, VIEW).count).toBe(321);
});

test('the busiest cell is the fullest one in view', () => {
  expect(whatIsHere(content, VIEW).busiest.count).toBe(300);
});
