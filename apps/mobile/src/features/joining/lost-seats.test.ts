import { expect, test } from 'vitest';
import { hasLostPrivateSeat } from './lost-seats';

const seat = { id: 'rooftop', visibility: 'private', status: 'scheduled', detailsHidden: false };

test('a seat is lost when the plans hide the event’s details', () => {
  expect(hasLostPrivateSeat([seat], [{ ...seat, detailsHidden: true }])).toBe(true);
});

test('a seat is lost when the plans no longer list the event', () => {
  expect(hasLostPrivateSeat([seat], [])).toBe(true);
});

test('a seat that the plans still show is kept', () => {
  expect(hasLostPrivateSeat([seat], [seat])).toBe(false);
});

test('a public event, or one that was read after its end, needs no forgetting', () => {
  const held = [
    { ...seat, visibility: 'public' },
    { ...seat, status: 'ended' },
  ];

  expect(hasLostPrivateSeat(held, [])).toBe(false);
});
