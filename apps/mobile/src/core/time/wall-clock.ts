import type { WallClock } from '../../device/date-picker';

// UTC stands in for "no zone": it never skips an hour, as the phone's own zone may.

export function asUtc(wallClock: WallClock): Date {
  return new Date(`${wallClock}:00Z`);
}

export function fromUtc(date: Date): WallClock {
  return wallClockOf(date.toISOString());
}

/** Drops the seconds and the offset of an ISO 8601 time. */
export function wallClockOf(time: string): WallClock {
  return time.slice(0, 16);
}
