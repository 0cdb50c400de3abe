import type { EventStatus } from '@hereabouts/contract';
import { Refusal } from '../../core/refusal';
import type { EventRow } from '../../core/tables/events';

type Timed = Pick<EventRow, 'status' | 'finishAt'>;

/** An event ends by the clock, so no reply is wrong while the job that records it is late. */
export function statusAt(event: Timed, now: Date): EventStatus {
  return event.status === 'scheduled' && event.finishAt <= now ? 'ended' : event.status;
}

export function requireScheduled(event: Timed, now: Date): void {
  const status = statusAt(event, now);
  if (status === 'cancelled') throw new Refusal('event_cancelled');
  if (status === 'ended') throw new Refusal('event_ended');
  if (status === 'hidden') throw new Refusal('event_not_available');
}
