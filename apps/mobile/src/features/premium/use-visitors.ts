import { api, type Visit, type VisitorsPage } from '@hereabouts/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { call } from '../../core/http';

export function visitKey({ member, visitedAt }: Visit): string {
  return `${member.id} ${visitedAt}`;
}

/** A new visit pushes the others down, so one of them can turn up on two pages. */
function joinPages({ pages }: InfiniteData<VisitorsPage>): VisitorsPage {
  return pages.reduce((joined, page) => {
    const shown = new Set(joined.visitors.map(visitKey));
    const older = page.visitors.filter((visit) => !shown.has(visitKey(visit)));
    return { ...page, visitors: [...joined.visitors, ...older] };
  });
}

export function useVisitors(): UseInfiniteQueryResult<VisitorsPage> {
  return useInfiniteQuery({
    queryKey: [api.getVisitors.path],
    queryFn: ({ pageParam: offset }) => call(api.getVisitors, { query: { offset } }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: joinPages,
    // The server announces no visits, so the list is checked whenever it is shown.
    staleTime: 0,
    meta: { saved: true },
  });
}
