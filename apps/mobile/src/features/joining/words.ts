import {
  CATEGORY_NAMES,
  type EventView,
  type JoinRequest,
  type Member,
  type Seats,
  seatsLeft,
} from '@hereabouts/contract';
import { counted, describeDistance, dotted } from '../../core/words';

const FEW_SEATS = 3;

/** "Leo", "Leo and Priya", "Leo, Priya and 2 more". */
function listed(names: string[]): string {
  if (names.length <= 2) return names.join(' and ');
  return `${names.slice(0, 2).join(', ')} and ${names.length - 2} more`;
}

/** "7 / 12", or "7 going" without a limit. */
export function describeCount({ participantCount, maxParticipants }: Seats): string {
  return maxParticipants ? `${participantCount} / ${maxParticipants}` : `${participantCount} going`;
}

export function describeSeatsLeft(event: Seats): string {
  const left = seatsLeft(event);
  if (left === Infinity) return 'No limit';
  return left > 0 ? `${counted(left, 'seat')} left` : 'No seats left';
}

/** Whether the seats that are left deserve a warning. */
export function isNearlyFull(event: EventView): boolean {
  return event.status === 'scheduled' && seatsLeft(event) <= FEW_SEATS;
}

/** For a screen reader, which would read "7 / 12" as a date or a fraction. */
export function speakSeats(event: Seats): string {
  const going = `${event.participantCount} going`;
  return event.maxParticipants ? `${going}. ${describeSeatsLeft(event)}` : going;
}

export function describeFriendsGoing(friends: Member[]): string | null {
  if (friends.length === 0) return null;
  const names = listed(friends.map(({ displayName }) => displayName));
  return friends.length === 1 ? `Your friend ${names} is going` : `Your friends ${names} are going`;
}

/** "Riverwalk · 1 km", or "about 2 km" for an outsider to a private event. */
export function describeWhere({ placeName, distanceKm, detailsHidden }: EventView): string {
  if (distanceKm === null) return placeName ?? '';
  const distance = describeDistance(distanceKm);
  return detailsHidden && distanceKm > 0 ? `about ${distance}` : dotted(placeName, distance);
}

export function describeSharedInterests({ sharedInterests }: JoinRequest): string {
  return `Also likes ${sharedInterests.map((interest) => CATEGORY_NAMES[interest]).join(', ')}`;
}
