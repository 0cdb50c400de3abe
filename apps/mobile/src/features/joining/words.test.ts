import { expect, test } from 'vitest';
import { describeCount, describeFriendsGoing, describeWhere, speakSeats } from './words';

test.each([
  [7, 12, '7 / 12', '7 going. 5 seats left'],
  [5, 6, '5 / 6', '5 going. 1 seat left'],
  [2, 2, '2 / 2', '2 going. No seats left'],
  [7, null, '7 going', '7 going'],
])('%s of %s seats reads "%s"', (participantCount, maxParticipants, shown, spoken) => {
  expect(describeCount({ participantCount, maxParticipants })).toBe(shown);
  expect(speakSeats({ participantCount, maxParticipants })).toBe(spoken);
});

test.each([
  [[], null],
  [['Leo'], 'Your friend Leo is going'],
  [['Leo', 'Priya'], 'Your friends Leo and Priya are going'],
  [['Leo', 'Priya', 'Ines', 'Theo'], 'Your friends Leo, Priya and 2 more are going'],
])('the friends %j read as %s', (names, words) => {
  expect(describeFriendsGoing(names.map((displayName) => ({ displayName })))).toBe(words);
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
