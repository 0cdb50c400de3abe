import { expect, test } from 'vitest';
import { ageAt, birthDateProblem } from './members';

test('someone is refused on the eve of their 18th birthday', () => {
  expect(birthDateProblem('2009-03-10', new Date('2027-03-09T23:59Z'))).toBe(
    'You must be 18 or older',
  );
});

test('someone is accepted on their 18th birthday', () => {
  expect(birthDateProblem('2009-03-10', new Date('2027-03-10T00:00Z'))).toBeNull();
});

test.each([
  ['2026-02-28', 17],
  ['2026-03-01', 18],
])('someone born on a leap day is, on %s, aged %i', (today, age) => {
  expect(ageAt('2008-02-29', new Date(today))).toBe(age);
});
