import { readFileSync } from 'node:fs';
import { type City, haversineKm, type Point } from '@hereabouts/contract';
import { invalidField } from '../../core/refusal';

const MAX_RESULTS = 8;

/** Largest first. */
const cities: City[] = JSON.parse(
  readFileSync(new URL('../../../data/cities.json', import.meta.url), 'utf8'),
);

export function requireCity(cityId: string): City {
  const city = cities.find(({ id }) => id === cityId);
  if (!city) throw invalidField('cityId', 'Choose your city from the list');
  return city;
}

export function searchCities(text: string, near: Point | undefined): City[] {
  const matches = cities.filter(({ name }) => name.toLowerCase().startsWith(text.toLowerCase()));
  if (near) matches.sort((a, b) => haversineKm(near, a.location) - haversineKm(near, b.location));
  return matches.slice(0, MAX_RESULTS);
}
