import { expect, test } from 'vitest';
import { daysAfter, endAfter, moveStart, suggestStart } from './form-times';

test('the suggested start is a full hour, at least an hour away', () => {
  expect(suggestStart('2027-03-20T22:59')).toBe('2027-03-21T00:00');
});

test('moving the start keeps the length of the event', () => {
  const times = { startAt: '2027-03-20T18:00', endAt: '2027-03-20T20:30' };

  expect(moveStart(times, '2027-03-22T23:00').endAt).toBe('2027-03-23T01:30');
});

test('moving the start gives no end to an event without one', () => {
  const times = { startAt: '2027-03-20T18:00', endAt: null };

  expect(moveStart(times, '2027-03-22T23:00').endAt).toBeNull();
});

test.each([
  ['23:30', '2027-03-20T23:30'],
  ['02:00', '2027-03-21T02:00'],
  ['22:00', '2027-03-21T22:00'],
])('after a start at 22:00, an end at %s is %s', (clock, endAt) => {
  expect(endAfter('2027-03-20T22:00', `2027-03-21T${clock}`)).toBe(endAt);
});

test('an hour that the phone’s own zone skips is not shifted', () => {
  expect(daysAfter('2027-03-13T02:30', 1)).toBe('2027-03-14T02:30');
});
