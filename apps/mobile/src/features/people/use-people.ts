import { api, type PeoplePage } from '@hereabouts/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { call } from '../../core/http';
import { createSavedMemberStore } from '../../core/member-stores';
import { usePosition } from '../../core/position';
import { refresh } from '../../core/queries';
import { useRefreshOnFocus } from '../../core/use-refresh-on-focus';
import { type PeopleFilters, WIDEST_FILTERS } from './filters';

export const usePeopleFilters = createSavedMemberStore<PeopleFilters>(
  { ...WIDEST_FILTERS, distanceKm: 25 },
  { name: 'people-filters' },
);

/** People move between two fetches, so one of them can turn up on both pages. */
function joinPages({ pages }: InfiniteData<PeoplePage>): PeoplePage {
  return pages.reduce((joined, page) => {
    const shown = new Set(joined.people.map(({ id }) => id));
    const newcomers = page.people.filter(({ id }) => !shown.has(id));
    return { ...page, people: [...joined.people, ...newcomers] };
  });
}

function refreshOncePositionIsReported(): () => void {
  return usePosition.subscribe((now, before) => {
    if (now.isReported && !before.isReported) void refresh(api.getPeople);
  });
}

export function usePeople(): UseInfiniteQueryResult<PeoplePage> {
  const filters = usePeopleFilters();
  const query = { ...filters, interests: filters.interests.join(',') };
  useRefreshOnFocus(api.getPeople);
  useEffect(() => refreshOncePositionIsReported(), []);

  return useInfiniteQuery({
    queryKey: [api.getPeople.path, query],
    queryFn: ({ pageParam: offset }) => call(api.getPeople, { query: { ...query, offset } }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: joinPages,
    meta: { saved: true },
  });
}
