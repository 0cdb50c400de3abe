import { expect, test } from 'vitest';
import { toPlanRows } from './plan-rows';

const NOW = new Date('2027-03-18T00:30:00-05:00');

function eventAt(time) {
  return { status: 'scheduled', startAt: `${time}:00-05:00`, endAt: null };
}

test('each day has one heading above its events', () => {
  const [lunch, dinner, ride] = ['2027-03-18T12:00', '2027-03-18T21:00', '2027-03-20T06:30'].map(
    eventAt,
  );

  expect(toPlanRows([lunch, dinner, ride], NOW)).toEqual([
    'Today',
    lunch,
    dinner,
    'Saturday',
    ride,
  ]);
});

test('an event that runs past midnight is happening now, not yesterday', () => {
  const party = eventAt('2027-03-17T23:00');

  expect(toPlanRows([party], NOW)).toEqual(['Happening now', party]);
});
