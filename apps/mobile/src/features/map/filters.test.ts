import { expect, test } from 'vitest';
import { NO_FILTERS, passing } from './filters';

// The tests' phone is in New York.
const NOW = new Date('2027-03-01T20:00:00-05:00');

function eventAt(startAt, endAt = null) {
  return { category: 'nightlife', startAt, endAt };
}

test('today ends at the phone’s midnight, whatever the clock at the event says', () => {
  const passes = passing({ categories: [], when: 'today' }, NOW);

  expect(passes(eventAt('2027-03-01T22:59:00-06:00'))).toBe(true);
  expect(passes(eventAt('2027-03-01T23:00:00-06:00'))).toBe(false);
});

test('an event leaves the map at its end time', () => {
  const event = eventAt('2027-03-01T19:00:00-05:00', '2027-03-01T20:00:00-05:00');

  expect(passing(NO_FILTERS, NOW)(event)).toBe(false);
});

test('an event without an end time stays for three hours', () => {
  const passes = passing(NO_FILTERS, NOW);

  expect(passes(eventAt('2027-03-01T17:01:00-05:00'))).toBe(true);
  expect(passes(eventAt('2027-03-01T17:00:00-05:00'))).toBe(false);
});
