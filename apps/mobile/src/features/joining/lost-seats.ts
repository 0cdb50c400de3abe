import type { EventView } from '@hereabouts/contract';

/**
 * Whether a private event closed to the member between two readings of their upcoming plans.
 * One that has ended counts too, since they may have been removed before it did.
 */
export function hasLostPrivateSeat(before: EventView[], after: EventView[]): boolean {
  const stillOpen = new Set(after.filter((event) => !event.detailsHidden).map(({ id }) => id));
  return before.some(
    (event) => event.visibility === 'private' && !event.detailsHidden && !stillOpen.has(event.id),
  );
}
