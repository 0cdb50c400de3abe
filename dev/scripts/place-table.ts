import { writeFileSync } from 'node:fs';
import { toSearchKey } from '@hereabouts/server/src/features/places/search-key';
import type { Area, Entry, StoredEntry } from '@hereabouts/server/src/features/places/table';

const EVERYDAY_COUNTRY_NAMES: Record<string, string> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain',
  NL: 'The Netherlands Holland',
  TR: 'Turkey',
  US: 'USA United States of America',
};

/** The first name is the place's own. */
export function toNameKeys(names: string[]): string {
  return `|${[...new Set(names.map(toSearchKey))].filter(Boolean).join('|')}|`;
}

export function toArea(region: string | null, countryCode: string, otherNames = ''): Area {
  const countryIn = (language: string): string =>
    new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode) ?? countryCode;
  const country = countryIn('en');
  const atHome = countryIn(new Intl.Locale('und', { region: countryCode }).maximize().language);

  const names = [
    region,
    otherNames,
    country,
    atHome,
    countryCode,
    EVERYDAY_COUNTRY_NAMES[countryCode],
  ];
  const words = new Set(toSearchKey(names.join(' ')).split(' '));
  return { region, country, keys: ` ${[...words].join(' ')}` };
}

/** Writes one line for each area, which keeps the diff of a newer cut readable. */
export function writeTable(file: URL, entries: Entry[]): void {
  const rounded = (degrees: number): number => Number(degrees.toFixed(4));
  const byArea = new Map<string, StoredEntry[]>();

  for (const { area, id, kind, name, latitude, longitude, size, keys } of entries) {
    const stored = byArea.get(JSON.stringify(area)) ?? [];
    stored.push([id, kind, name, rounded(latitude), rounded(longitude), size, keys]);
    byArea.set(JSON.stringify(area), stored);
  }
  const lines = [...byArea].map(([area, stored]) => `[${area},${JSON.stringify(stored)}]`);
  writeFileSync(file, `[\n${lines.join(',\n')}\n]\n`);
  console.log(`Wrote ${entries.length} entries to ${file.pathname}`);
}
