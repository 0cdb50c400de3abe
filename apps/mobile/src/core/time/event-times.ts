import type { EventView } from '@hereabouts/contract';
import { differenceInCalendarDays, format, parseISO } from 'date-fns';
import { asUtc, wallClockOf } from './wall-clock';

// An event's times carry the offset of its place, so their digits are the clock on the wall there.
// Reading those digits needs no zone data, of which Hermes lacks some.

const clock = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});

function digitsAsUtc(time: string): number {
  return asUtc(wallClockOf(time)).getTime();
}

export function offsetMinutesOf(time: string): number {
  return Math.ceil((digitsAsUtc(time) - Date.parse(time)) / 60_000);
}

/** "7:00 PM", or "19:00" where the phone counts that way. */
export function describeClock(time: string): string {
  return clock.format(digitsAsUtc(time));
}

/** "Today", "Tomorrow", "Saturday" or "Sat, Mar 20", by the calendar at the event's place. */
export function describeDay(time: string, now: Date): string {
  const nowThere = new Date(now.getTime() + offsetMinutesOf(time) * 60_000).toISOString();
  const day = parseISO(time.slice(0, 10));
  const daysAhead = differenceInCalendarDays(day, parseISO(nowThere.slice(0, 10)));
  if (daysAhead === -1) return 'Yesterday';
  if (daysAhead === 0) return 'Today';
  if (daysAhead === 1) return 'Tomorrow';
  return format(day, daysAhead > 1 && daysAhead < 7 ? 'EEEE' : 'EEE, MMM d');
}

type Start = Pick<EventView, 'startAt' | 'timeZone'>;

/** "Berlin time", or null when the phone's clock reads the same. */
export function describeZone({ startAt, timeZone }: Start): string | null {
  if (offsetMinutesOf(startAt) === -new Date(startAt).getTimezoneOffset()) return null;
  return `${timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time`;
}

/** "6:00 PM", or "6:00 PM Berlin time". */
export function describeStartClock(event: Start): string {
  return [describeClock(event.startAt), describeZone(event)].filter(Boolean).join(' ');
}

/** "Today, 7:00 PM". */
export function describeStart(event: Start, now: Date): string {
  return `${describeDay(event.startAt, now)}, ${describeStartClock(event)}`;
}
