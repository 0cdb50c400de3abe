import type { City, Point } from '@hereabouts/contract';
import { invalidField } from '../../core/refusal';
import { around, distanceToEdge, nearestFirst } from './nearest';
import { findByName } from './search';
import { allEntries, type Entry, toCity } from './table';

function isCity({ kind }: Entry): boolean {
  return kind === 'city';
}

export function requireCity(cityId: string): City {
  const entry = allEntries().find(({ id }) => id === cityId);
  if (!entry || !isCity(entry)) throw invalidField('cityId', 'Choose your city from the list');
  return toCity(entry);
}

function citiesNearest(point: Point): Entry[] {
  const nearby = around(point, allEntries()).filter(isCity);
  const cities = nearby.length > 0 ? nearby : allEntries().filter(isCity);
  return nearestFirst(cities, (city) => distanceToEdge(point, city));
}

export function findCities(text: string, near: Point | undefined): Entry[] {
  return near && !text ? citiesNearest(near) : findByName(text, near).filter(isCity);
}
