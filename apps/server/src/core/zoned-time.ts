import { tzOffset } from '@date-fns/tz';

/** ISO 8601 with the zone's offset. A viewport has hundreds of these, too many for a `TZDate` each. */
export function withOffsetOf(timeZone: string, instant: Date): string {
  const offsetMs = tzOffset(timeZone, instant) * 60_000;
  const wallClock = new Date(instant.getTime() + offsetMs).toISOString().slice(0, 19);
  const hoursAndMinutes = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${wallClock}${offsetMs < 0 ? '-' : '+'}${hoursAndMinutes}`;
}
