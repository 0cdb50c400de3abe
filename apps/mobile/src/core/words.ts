import type { City } from '@hereabouts/contract';
import { differenceInMinutes, format } from 'date-fns';

/** "1 seat", "2 seats". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Joins the facts that are known: "7:00 PM · Riverwalk · 1 km". */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function describeDistance(km: number): string {
  return km < 1 ? '<1 km' : `${km.toLocaleString('en-US')} km`;
}

export function describeRegion({ region, country }: Pick<City, 'region' | 'country'>): string {
  return region ? `${region}, ${country}` : country;
}

export function describeAgo(time: string, now: Date): string {
  const minutes = differenceInMinutes(now, time);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  if (days < 1) return `${hours} h ago`;
  return days < 7 ? `${counted(days, 'day')} ago` : format(time, 'MMM d');
}
