import {
  CATEGORY_NAMES,
  type EventView,
  type JoinRequest,
  type Seats,
  seatsLeft,
} from '@hereabouts/contract';
import { counted, describeDistance, dotted } from '../../core/words';

const FEW_SEATS = 3;
const GOING: Record<EventView['status'], string> = {
  scheduled: 'going',
  ended: 'went',
  cancelled: 'had joined',
  hidden: 'had joined',
};

/** "Leo", "Leo and Priya", "Leo, Priya and 2 more". */
function listed(names: string[]): string {
  if (names.length <= 2) return names.join(' and ');
  return `${names.slice(0, 2).join(', ')} and ${names.length - 2} more`;
}

/** "7 / 12", or "7 going" without a limit. */
export function describeCount({ participantCount, maxParticipants, status }: EventView): string {
  return maxParticipants
    ? `${participantCount} / ${maxParticipants}`
    : `${participantCount} ${GOING[status]}`;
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
export function speakSeats(event: EventView): string {
  const going = `${event.participantCount} ${GOING[event.status]}`;
  const hasSeats = event.status === 'scheduled' && event.maxParticipants !== null;
  return hasSeats ? `${going}. ${describeSeatsLeft(event)}` : going;
}

export function describeFriendsGoing({ friendsGoing: friends, status }: EventView): string | null {
  if (friends.length === 0) return null;
  const names = listed(friends.map(({ displayName }) => displayName));
  const [who, are] = friends.length === 1 ? ['friend', 'is'] : ['friends', 'are'];
  return `Your ${who} ${names} ${status === 'scheduled' ? `${are} going` : GOING[status]}`;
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
