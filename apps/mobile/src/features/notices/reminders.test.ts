import { expect, test } from 'vitest';
import { remindersFor } from './reminders';

const NOW = new Date('2027-03-20T12:00:00Z');

const dinnerInBerlin = {
  id: 'dinner',
  title: 'Dinner',
  placeName: 'Markthalle',
  startAt: '2027-03-20T18:00:00+01:00',
  timeZone: 'Europe/Berlin',
  participation: 'joined',
  status: 'scheduled',
};

test('a reminder is due an hour before the start, wherever the phone is', () => {
  expect(remindersFor([dinnerInBerlin], NOW)).toEqual([
    {
      at: new Date('2027-03-20T16:00:00Z'),
      title: 'Dinner',
      body: expect.stringMatching(/^Starts at 6:00\sPM Berlin time · Markthalle$/),
      path: '/e/dinner',
    },
  ]);
});

test.each([
  ['only requested', { participation: 'requested' }],
  ['one that the member was removed from', { participation: 'removed' }],
  ['cancelled', { status: 'cancelled' }],
  ['less than an hour away', { startAt: '2027-03-20T13:59:00+01:00' }],
])('an event that is %s gets no reminder', (_, changes) => {
  expect(remindersFor([{ ...dinnerInBerlin, ...changes }], NOW)).toEqual([]);
});
