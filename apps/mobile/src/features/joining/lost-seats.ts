import type { EventView } from '@hereabouts/contract';
import { hasEnded } from '../../core/happening';

/** Whether, between two readings of their upcoming plans, the member lost a private event. */
export function hasLostPrivateSeat(before: EventView[], after: EventView[], now: Date): boolean {
  const stillOpen = new Set(after.filter((event) => !event.detailsHidden).map(({ id }) => id));
  return before
    .filter((event) => event.visibility === 'private' && !event.detailsHidden)
    .some((event) => !stillOpen.has(event.id) && !hasEnded(event, now));
}
