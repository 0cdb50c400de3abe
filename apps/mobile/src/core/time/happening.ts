import { type EventView, finishOf } from '@hereabouts/contract';

export type Timed = Pick<EventView, 'status' | 'startAt' | 'endAt'>;

export const HAPPENING_NOW = 'Happening now';

/** The phone's clock counts too, since a saved copy still says `scheduled` long after the end. */
export function hasEnded({ status, startAt, endAt }: Timed, now: Date): boolean {
  return status === 'ended' || finishOf(new Date(startAt), endAt ? new Date(endAt) : null) <= now;
}

export function isHappening(event: Timed, now: Date): boolean {
  return event.status === 'scheduled' && new Date(event.startAt) <= now && !hasEnded(event, now);
}
