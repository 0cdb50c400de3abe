import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

interface PageQuery<Page> {
  queryKey: QueryKey;
  queryFn: () => Promise<Page>;
  meta: { saved: boolean };
}

/** A list that the server hands out by `offset`. `queryAt` returns the `queryFor` of one page. */
export function usePages<Page extends { nextOffset: number | null }>(
  queryAt: (offset: number) => PageQuery<Page>,
): Pages<Page> {
  const { queryKey, meta } = queryAt(0);
  return useInfiniteQuery({
    queryKey: [...queryKey, 'pages'],
    queryFn: ({ pageParam }) => queryAt(pageParam).queryFn(),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    staleTime: 0,
    meta,
  });
}
