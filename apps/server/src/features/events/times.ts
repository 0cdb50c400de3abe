import { tzOffset } from '@date-fns/tz';
import { addHours, subMinutes } from 'date-fns';
import { withOffsetOf } from '../../core/zoned-time';

/** Whether the clocks in `timeZone` read `wallClock` at `instant`, to the minute. */
export function readsAs(wallClock: string, timeZone: string, instant: Date): boolean {
  return withOffsetOf(timeZone, instant).slice(0, 16) === wallClock.slice(0, 16);
}

/** Null for a time that a clock change skips. Of one that it repeats, this is the first. */
export function instantOf(wallClock: string, timeZone: string): Date | null {
  const asUtc = new Date(`${wallClock}Z`);
  const byEitherOffset = [addHours(asUtc, -24), addHours(asUtc, 24)].map((nearby) =>
    subMinutes(asUtc, tzOffset(timeZone, nearby)),
  );
  return byEitherOffset.find((instant) => readsAs(wallClock, timeZone, instant)) ?? null;
}
