import { type Category, CATEGORY_NAMES, PEOPLE_LIMITS } from '@hereabouts/contract';

const { age, distanceKm } = PEOPLE_LIMITS;

export interface PeopleFilters {
  distanceKm: number;
  minAge: number;
  maxAge: number;
  interests: Category[];
}

export const WIDEST_FILTERS: PeopleFilters = {
  distanceKm: distanceKm.max,
  minAge: age.min,
  maxAge: age.max,
  interests: [],
};

export function limitsAge({ minAge, maxAge }: PeopleFilters): boolean {
  return minAge > age.min || maxAge < age.max;
}

export function canWiden(filters: PeopleFilters): boolean {
  return filters.distanceKm < distanceKm.max || limitsAge(filters) || filters.interests.length > 0;
}

export function describeAge(years: number): string {
  return years === age.max ? `${years}+` : String(years);
}

export function describeAges(filters: PeopleFilters): string {
  const { minAge, maxAge } = filters;
  if (!limitsAge(filters)) return 'Any age';
  if (maxAge === age.max) return `Age ${minAge}+`;
  return minAge === maxAge ? `Age ${minAge}` : `Age ${minAge}–${maxAge}`;
}

export function describeInterests({ interests }: PeopleFilters): string {
  const [first, ...others] = interests;
  if (!first) return 'Interests';
  return others.length > 0 ? `${interests.length} interests` : CATEGORY_NAMES[first];
}
