import type { EventView } from '@hereabouts/contract';

/** The private events whose details the phone holds, though the upcoming plans no longer show them. */
export function seatsInDoubt(held: EventView[], plans: EventView[]): string[] {
  const stillOpen = new Set(plans.filter((event) => !event.detailsHidden).map(({ id }) => id));
  const ids = held
    .filter((event) => event.visibility === 'private' && !event.detailsHidden)
    .filter((event) => event.status === 'scheduled' && !stillOpen.has(event.id))
    .map(({ id }) => id);
  return [...new Set(ids)];
}
