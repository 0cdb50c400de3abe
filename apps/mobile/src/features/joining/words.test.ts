import { expect, test } from 'vitest';
import { describeCount, describeFriendsGoing, describeWhere, speakSeats } from './words';

test.each([
  [7, 12, '7 / 12', '7 going. 5 seats left'],
  [5, 6, '5 / 6', '5 going. 1 seat left'],
  [2, 2, '2 / 2', '2 going. No seats left'],
  [7, null, '7 going', '7 going'],
])('%s of %s seats reads "%s"', (participantCount, maxParticipants, shown, spoken) => {
  const event = { participantCount, maxParticipants, status: 'scheduled' };
  expect(describeCount(event)).toBe(shown);
  expect(speakSeats(event)).toBe(spoken);
});

test.each([
  [[], null],
  [['Leo'], 'Your friend Leo is going'],
  [['Leo', 'Priya'], 'Your friends Leo and Priya are going'],
  [['Leo', 'Priya', 'Ines', 'Theo'], 'Your friends Leo, Priya and 2 more are going'],
])('the friends %j read as %s', (names, words) => {
  const friendsGoing = names.map((displayName) => ({ displayName }));
  expect(describeFriendsGoing({ friendsGoing, status: 'scheduled' })).toBe(words);
});

test.each([
  ['ended', '7 went', 'Your friend Leo went'],
  ['cancelled', '7 had joined', 'Your friend Leo had joined'],
])('no one is still going to an event that is %s', (status, count, friends) => {
  const event = { status, participantCount: 7, friendsGoing: [{ displayName: 'Leo' }] };
  expect(describeCount(event)).toBe(count);
  expect(describeFriendsGoing(event)).toBe(friends);
});

test.each([
  [{ placeName: 'Riverwalk', distanceKm: 1 }, 'Riverwalk · 1 km'],
  [{ placeName: 'Riverwalk', distanceKm: null }, 'Riverwalk'],
  [{ placeName: null, distanceKm: 2, detailsHidden: true }, 'about 2 km'],
  [{ placeName: null, distanceKm: 0, detailsHidden: true }, '<1 km'],
  [{ placeName: null, distanceKm: null, detailsHidden: true }, ''],
])('the place %j reads "%s"', (event, words) => {
  expect(describeWhere(event)).toBe(words);
});
