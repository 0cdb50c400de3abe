import { TZDate } from '@date-fns/tz';
import { formatISO, parseISO } from 'date-fns';

/** A time without an offset is read as the wall-clock time in `timeZone`. */
export function toInstant(time: string, timeZone: string): Date {
  return new Date(parseISO(time, { in: (value) => new TZDate(+new Date(value), timeZone) }));
}

export function withOffsetOf(timeZone: string, instant: Date): string {
  return formatISO(new TZDate(instant, timeZone));
}
