import { expect, test } from 'vitest';
import { canWiden, describeAges, WIDEST_FILTERS } from './filters';

test.each([
  [18, 80, 'Any age'],
  [25, 35, 'Age 25–35'],
  [30, 30, 'Age 30'],
  [60, 80, 'Age 60+'],
  [80, 80, 'Age 80+'],
])('ages %i to %i read “%s”', (minAge, maxAge, words) => {
  expect(describeAges({ ...WIDEST_FILTERS, minAge, maxAge })).toBe(words);
});

test('the widest search cannot be widened', () => {
  expect(canWiden(WIDEST_FILTERS)).toBe(false);
});
