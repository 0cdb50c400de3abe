import { expect, test } from 'vitest';
import { seatsInDoubt } from './lost-seats';

const seat = { id: 'rooftop', visibility: 'private', status: 'scheduled', detailsHidden: false };

test('a seat is in doubt when the plans hide the event’s details', () => {
  expect(seatsInDoubt([seat], [{ ...seat, detailsHidden: true }])).toEqual(['rooftop']);
});

test('a seat is in doubt when the plans no longer list the event', () => {
  expect(seatsInDoubt([seat], [])).toEqual(['rooftop']);
});

test('a seat that the plans still show is kept', () => {
  expect(seatsInDoubt([seat], [seat])).toEqual([]);
});

test('a public event, or one that was read after its end, raises no doubt', () => {
  const held = [
    { ...seat, visibility: 'public' },
    { ...seat, status: 'ended' },
  ];

  expect(seatsInDoubt(held, [])).toEqual([]);
});
