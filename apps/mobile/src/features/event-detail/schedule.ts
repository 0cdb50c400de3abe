import type { EventView } from '@hereabouts/contract';
import { differenceInMinutes, formatDistanceStrict } from 'date-fns';
import {
  describeClock,
  describeDay,
  describeStart,
  describeZone,
} from '../../core/time/event-times';
import { HAPPENING_NOW, hasEnded, isHappening, type Timed } from '../../core/time/happening';

const DAY_PERIOD = /\s\D+$/;

/** "Today, 7:00 – 9:30 PM", or "Friday, 10:00 PM – 2:00 AM next day, Berlin time". */
export function describeSpan(
  event: Pick<EventView, 'startAt' | 'endAt' | 'timeZone'>,
  now: Date,
): string {
  const { startAt, endAt } = event;
  if (!endAt) return describeStart(event, now);

  const start = describeClock(startAt);
  const end = describeClock(endAt);
  const endPeriod = end.match(DAY_PERIOD)?.[0] ?? '';
  const isOneDay = startAt.slice(0, 10) === endAt.slice(0, 10);
  const hours = isOneDay
    ? `${start.replace(endPeriod, '')} – ${end}`
    : `${start} – ${end} next day`;
  return [describeDay(startAt, now), hours, describeZone(event)].filter(Boolean).join(', ');
}

/** "Starts in 2 hours", then "Happening now". */
export function describeProgress(event: Timed, now: Date): string {
  if (event.status === 'cancelled') return 'Cancelled by the host';
  if (hasEnded(event, now)) return 'This event has ended';
  if (isHappening(event, now)) return HAPPENING_NOW;
  if (differenceInMinutes(event.startAt, now) < 1) return 'About to start';
  return `Starts in ${formatDistanceStrict(event.startAt, now)}`;
}
