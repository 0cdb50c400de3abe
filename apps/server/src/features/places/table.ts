import { readFileSync } from 'node:fs';
import type { City, Place, Point } from '@hereabouts/contract';

export const CITIES_FILE = new URL('../../../data/cities.json', import.meta.url);
export const LOCAL_PLACES_FILE = new URL('../../../data/places.json', import.meta.url);

export interface Area extends Pick<City, 'region' | 'country'> {
  /** The search keys of the region's and country's names and codes, each word after a space. */
  keys: string;
}

export interface Entry extends Point, Pick<Place, 'id' | 'kind' | 'name'> {
  area: Area;
  /** How many live there. A park, station or venue has a figure that ranks it among the rest. */
  size: number;
  /** The search keys of its names, its own first: `|munich|munchen|`. */
  keys: string;
}

export type StoredEntry = [
  id: string,
  kind: Place['kind'],
  name: string,
  latitude: number,
  longitude: number,
  size: number,
  keys: string,
];

export function readTable(file: URL): Entry[] {
  const areas: [Area, StoredEntry[]][] = JSON.parse(readFileSync(file, 'utf8'));
  return areas.flatMap(([area, entries]) =>
    entries.map(([id, kind, name, latitude, longitude, size, keys]) => {
      return { id, kind, name, latitude, longitude, size, keys, area };
    }),
  );
}

let entries: Entry[] | undefined;

/** The tables are read at their first use, so they add nothing to the server's start. */
export function allEntries(): Entry[] {
  return (entries ??= [CITIES_FILE, LOCAL_PLACES_FILE].flatMap(readTable));
}

export function toCity({ id, name, area, latitude, longitude }: Entry): City {
  return {
    id,
    name,
    region: area.region,
    country: area.country,
    location: { latitude, longitude },
  };
}
