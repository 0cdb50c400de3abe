import { tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';

// A viewport has hundreds of times, and most events start at the same few round hours.
const written = new LRUCache<string, string>({ max: 50_000 });

// Formatting a `TZDate` gives the same text, but asks for the zone's offset several times over.
function write(timeZone: string, instant: Date): string {
  const offsetMs = tzOffset(timeZone, instant) * 60_000;
  const wallClock = new Date(instant.getTime() + offsetMs).toISOString().slice(0, 19);
  const hoursAndMinutes = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${wallClock}${offsetMs < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

/** ISO 8601 with the zone's offset. */
export function withOffsetOf(timeZone: string, instant: Date): string {
  const key = `${timeZone} ${instant.getTime()}`;
  const known = written.get(key);
  if (known) return known;

  const text = write(timeZone, instant);
  written.set(key, text);
  return text;
}
