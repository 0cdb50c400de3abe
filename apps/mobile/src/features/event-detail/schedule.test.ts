import { expect, test } from 'vitest';
import { describeProgress, describeSpan } from './schedule';

const NOW = new Date('2027-03-18T17:00:00-04:00');

test.each([
  ['18T19:00:00-04:00', null, 'Today, 7:00 PM'],
  ['18T19:00:00-04:00', '18T21:30:00-04:00', 'Today, 7:00 – 9:30 PM'],
  ['19T11:00:00-04:00', '19T13:00:00-04:00', 'Tomorrow, 11:00 AM – 1:00 PM'],
  ['20T22:00:00-04:00', '21T02:00:00-04:00', 'Saturday, 10:00 PM – 2:00 AM next day'],
  ['20T18:00:00+01:00', '20T20:00:00+01:00', 'Saturday, 6:00 – 8:00 PM, Berlin time'],
])('from March %s to %s reads "%s"', (start, end, words) => {
  const event = {
    startAt: `2027-03-${start}`,
    endAt: end && `2027-03-${end}`,
    timeZone: start.endsWith('+01:00') ? 'Europe/Berlin' : 'America/New_York',
  };

  expect(describeSpan(event, NOW).replace(/\s/g, ' ')).toBe(words);
});

test.each([
  ['19:00:00', 'Starts in 2 hours'],
  ['17:00:20', 'About to start'],
  ['14:01:00', 'Happening now'],
  ['14:00:00', 'This event has ended'],
])('at 17:00, a saved event that starts at %s reads "%s"', (start, words) => {
  const event = { status: 'scheduled', startAt: `2027-03-18T${start}-04:00`, endAt: null };

  expect(describeProgress(event, NOW)).toBe(words);
});
