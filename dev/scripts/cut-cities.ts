// Cuts the server's table of cities from GeoNames. apps/server/data/README.md says how to run it.
import { readFileSync } from 'node:fs';
import type { Place, Point } from '@hereabouts/contract';
import { CITIES_FILE, type Entry } from '@hereabouts/server/src/features/places/table';
import { CHICAGO } from '../protocol';
import { toArea, toNameKeys, writeTable } from './place-table';

const MIN_CITY_POPULATION = 15_000;
const MIN_NEIGHBOURHOOD_POPULATION = 500;
const NEIGHBOURHOOD_CODE = 'PPLX';
/** Historical, abandoned and destroyed places. */
const GONE_CODES = ['PPLH', 'PPLCH', 'PPLQ', 'PPLW'];
/** GeoNames puts Chicago on the South Branch, 4 km from the downtown that its map should open on. */
const BETTER_CENTRES: Record<string, Point> = {
  [CHICAGO.cityId]: { latitude: 41.882, longitude: -87.6278 },
};

const [citiesPath, regionsPath] = process.argv.slice(2);
if (!citiesPath || !regionsPath) throw new Error('Usage: cut-cities.ts cities500.txt admin1.json');

const regions: { code: string; name: string }[] = JSON.parse(readFileSync(regionsPath, 'utf8'));
const regionNames = new Map(regions.map(({ code, name }) => [code, name]));

function kindOf(featureCode: string, population: number): Place['kind'] | null {
  if (GONE_CODES.includes(featureCode)) return null;
  if (featureCode !== NEIGHBOURHOOD_CODE) return population >= MIN_CITY_POPULATION ? 'city' : null;
  return population >= MIN_NEIGHBOURHOOD_POPULATION ? 'neighbourhood' : null;
}

function toEntry(line: string): Entry | null {
  const columns = line.split('\t');
  const [id = '', name = '', , otherNames = '', latitude, longitude] = columns;
  const [featureCode = '', countryCode = '', , regionCode = ''] = columns.slice(7);
  const size = Number(columns[14]);
  const kind = kindOf(featureCode, size);
  if (!kind) return null;

  const region = regionNames.get(`${countryCode}.${regionCode}`) ?? null;
  // Where the code is two letters, it is the one that people write: "Portland, OR".
  const abbreviation = /^[A-Z]{2}$/.test(regionCode) ? regionCode : '';
  return {
    id,
    kind,
    name,
    size,
    latitude: Number(latitude),
    longitude: Number(longitude),
    ...BETTER_CENTRES[id],
    keys: toNameKeys([name, ...otherNames.split(',')]),
    area: toArea(region, countryCode, abbreviation),
  };
}

const lines = readFileSync(citiesPath, 'utf8').split('\n');
writeTable(
  CITIES_FILE,
  lines.flatMap((line) => toEntry(line) ?? []),
);
