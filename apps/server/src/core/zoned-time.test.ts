import { expect, test } from 'vitest';
import { withOffsetOf } from './zoned-time';

test.each([
  ['Europe/London', '2027-01-20T02:00:00+00:00'],
  ['Asia/Kathmandu', '2027-01-20T07:45:00+05:45'],
  ['America/St_Johns', '2027-01-19T22:30:00-03:30'],
])('an instant is written with the clock and offset of %s', (timeZone, written) => {
  expect(withOffsetOf(timeZone, new Date('2027-01-20T02:00:00Z'))).toBe(written);
});
