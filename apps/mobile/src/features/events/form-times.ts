import { addHours, addMilliseconds, differenceInMilliseconds } from 'date-fns';
import { asUtc, fromUtc } from '../../core/time/wall-clock';
import type { WallClock } from '../../device/date-picker';

export interface Times {
  startAt: WallClock;
  endAt: WallClock | null;
}

export function dayOf(time: WallClock): string {
  return time.slice(0, 10);
}

/** The clock time of `time`, on the day of `day`. */
export function onDayOf(day: WallClock, time: WallClock): WallClock {
  return dayOf(day) + time.slice(10);
}

export function hoursAfter(time: WallClock, hours: number): WallClock {
  return fromUtc(addHours(asUtc(time), hours));
}

export function daysAfter(time: WallClock, days: number): WallClock {
  return hoursAfter(time, days * 24);
}

/** A full hour, far enough off to still be allowed once the form is filled in. */
export function suggestStart(now: WallClock): WallClock {
  return `${hoursAfter(now, 2).slice(0, 13)}:00`;
}

/** The end moves with the start, so the event keeps its length. */
export function moveStart({ startAt, endAt }: Times, newStart: WallClock): Times {
  const shiftMs = differenceInMilliseconds(asUtc(newStart), asUtc(startAt));
  return { startAt: newStart, endAt: endAt && fromUtc(addMilliseconds(asUtc(endAt), shiftMs)) };
}

/** An event lasts a day at most, so its end is the next time that the clock reads `picked`. */
export function endAfter(startAt: WallClock, picked: WallClock): WallClock {
  const sameDay = onDayOf(startAt, picked);
  return sameDay > startAt ? sameDay : daysAfter(sameDay, 1);
}
