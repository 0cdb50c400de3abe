import { expect, test } from 'vitest';
import { boostStateAt, describeBoost, describeCountdown } from './boost-state';

const boostedAtNoon = { isPremium: true, boostedUntil: '2027-03-01T12:30:00Z' };

test.each([
  ['2027-03-01T11:59:50Z', 'On for 30 more min'],
  ['2027-03-01T12:29:59Z', 'On for 1 more min'],
  ['2027-03-01T12:30:00Z', 'Next boost in 23 h 30 min'],
  ['2027-03-02T11:59:30Z', 'Next boost in 1 min'],
  ['2027-03-02T12:00:00Z', 'Be first in People for 30 minutes'],
])('at %s, a boost begun at noon on 1 March reads “%s”', (now, words) => {
  expect(describeBoost(boostStateAt(boostedAtNoon, new Date(now)))).toBe(words);
});

test('a boost is locked once Premium has lapsed, even within its 30 minutes', () => {
  const lapsed = { ...boostedAtNoon, isPremium: false };

  expect(boostStateAt(lapsed, new Date('2027-03-01T12:10:00Z'))).toEqual({ phase: 'locked' });
});

test('the countdown pads its seconds', () => {
  expect(describeCountdown(545)).toBe('9:05');
});
