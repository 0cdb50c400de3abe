import { expect, test } from 'vitest';
import { changesBetween } from './event-values';

const opened = {
  title: 'Tacos',
  startAt: '2027-03-20T18:00',
  endAt: null,
  location: { latitude: 51.5, longitude: -0.1 },
};

test('only changed fields are sent', () => {
  const edited = { ...structuredClone(opened), title: 'Churros' };

  expect(changesBetween(opened, edited)).toEqual({ title: 'Churros' });
});

test('a moved pin takes the times along, as the form shows them', () => {
  const location = { latitude: 52.5, longitude: 13.4 };

  expect(changesBetween(opened, { ...opened, location })).toEqual({
    location,
    startAt: '2027-03-20T18:00',
    endAt: null,
  });
});
