import { expect, test } from 'vitest';
import { describeSentDay, isRightToLeft } from './words';

test.each([
  ['2027-03-20T00:10:00-04:00', 'Today'],
  ['2027-03-19T23:50:00-04:00', 'Yesterday'],
  ['2027-03-14T12:00:00-04:00', 'Sunday'],
  ['2027-03-13T12:00:00-05:00', 'Mar 13'],
  ['2026-12-31T22:00:00-05:00', 'Dec 31, 2026'],
])('on 20 March 2027, %s is "%s"', (time, words) => {
  expect(describeSentDay(time, new Date('2027-03-20T18:00:00-04:00'))).toBe(words);
});

test.each(['שלום', 'مرحبا Leo', '🌮 7:00 سأصل'])('"%s" runs right to left', (text) => {
  expect(isRightToLeft(text)).toBe(true);
});

test.each(['Leo says שלום', '東京', '🌮 7:00', ''])('"%s" runs left to right', (text) => {
  expect(isRightToLeft(text)).toBe(false);
});
