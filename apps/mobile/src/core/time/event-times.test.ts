import { expect, test } from 'vitest';
import { describeDay, describeStart } from './event-times';

// These run on a phone in New York.
const now = new Date('2027-03-10T12:00:00-05:00');

test('an event in the phone’s own zone shows no zone', () => {
  const event = { startAt: '2027-03-10T19:00:30-05:00', timeZone: 'America/Toronto' };

  expect(describeStart(event, now)).toMatch(/^Today, 7:00\sPM$/);
});

test('an event elsewhere shows the clock there and names the zone', () => {
  const event = { startAt: '2027-03-20T18:00:00+01:00', timeZone: 'Europe/Berlin' };

  expect(describeStart(event, now)).toMatch(/^Sat, Mar 20, 6:00\sPM Berlin time$/);
});

test('“Today” follows the calendar at the event’s place', () => {
  expect(describeDay('2027-03-11T09:00:00+09:00', now)).toBe('Today');
});

test.each([
  ['2027-03-09', 'Yesterday'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-16', 'Tuesday'],
  ['2027-03-17', 'Wed, Mar 17'],
])('%s reads “%s”', (date, words) => {
  expect(describeDay(`${date}T19:00:00-05:00`, now)).toBe(words);
});
