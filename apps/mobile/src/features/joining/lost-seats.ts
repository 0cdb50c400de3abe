import type { EventView } from '@hereabouts/contract';

/**
 * Whether the phone holds the details of a private event that the upcoming plans no longer show.
 * One that has since ended counts too: the member may have been removed before it did.
 */
export function hasLostPrivateSeat(held: EventView[], plans: EventView[]): boolean {
  const stillOpen = new Set(plans.filter((event) => !event.detailsHidden).map(({ id }) => id));
  return held
    .filter((event) => event.visibility === 'private' && !event.detailsHidden)
    .some((event) => event.status === 'scheduled' && !stillOpen.has(event.id));
}
