import { type Category, finishOf, horizonOf, type MapEvent, type When } from '@hereabouts/contract';

export interface Filters {
  /** None means all. */
  categories: Category[];
  when: When;
}

export const NO_FILTERS: Filters = { categories: [], when: 'any' };

export function isFiltering({ categories, when }: Filters): boolean {
  return categories.length > 0 || when !== 'any';
}

/** The app filters too, so that a chip answers at once, and offline, and pins leave as they end. */
export function passing({ categories, when }: Filters, now: Date): (event: MapEvent) => boolean {
  const horizon = horizonOf(when, now);

  return ({ category, startAt, endAt }) => {
    const start = new Date(startAt);
    if (categories.length > 0 && !categories.includes(category)) return false;
    if (horizon && start >= horizon) return false;
    return finishOf(start, endAt ? new Date(endAt) : null) > now;
  };
}
