import type { EventView } from '@hereabouts/contract';
import type { Tone } from '../../core/theme';
import { describeDay } from '../../core/time/event-times';
import { HAPPENING_NOW, isHappening } from '../../core/time/happening';
import { counted, dotted } from '../../core/words';
import { standingOf } from './standing';

/** A day's heading, or an event under it. */
export type PlanRow = string | EventView;

export function toPlanRows(events: EventView[], now: Date): PlanRow[] {
  const days = new Map<string, EventView[]>();
  for (const event of events) {
    const day = isHappening(event, now) ? HAPPENING_NOW : describeDay(event.startAt, now);
    days.set(day, [...(days.get(day) ?? []), event]);
  }
  return [...days].flatMap(([day, plans]) => [day, ...plans]);
}

/** "Going", or "Hosting · 2 requests". */
export function planStateOf(event: EventView): { label: string; tone: Tone } | null {
  const standing = standingOf(event);
  const requests = event.pendingRequestCount > 0 && counted(event.pendingRequestCount, 'request');
  return standing && { label: dotted(standing.shortLabel, requests), tone: standing.tone };
}
