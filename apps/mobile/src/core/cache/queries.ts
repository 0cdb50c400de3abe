import type { ReplyOf, RequestArgs, Route } from '@hereabouts/contract';
import { type DataTag, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { Failure } from '../server/failure';
import { call } from '../server/http';
import { showError } from '../toast';

export const CACHE_LIFE_MS = 7 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // What the server now refuses to show must not live on in the cache.
      if (error instanceof Failure && !error.isPassing) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    // A call has had its 15 s by the time it fails. Retry is the member's, or the next catch-up's.
    queries: { staleTime: 30_000, gcTime: CACHE_LIFE_MS, retry: false },
    // By default Query would hold a write made offline and replay it later, unasked.
    mutations: { networkMode: 'always', gcTime: 0, onError: showError },
  },
});

interface RouteQuery<Reply> {
  queryKey: DataTag<QueryKey, Reply, Error>;
  queryFn: () => Promise<Reply>;
  meta: { saved: boolean };
}

/** The options for `useQuery` that read a route. The key is the route's path, then the request. */
export function queryFor<R extends Route>(
  route: R,
  ...request: RequestArgs<R>
): RouteQuery<ReplyOf<R>> {
  const queryKey: QueryKey = [route.path, ...request];
  return {
    queryKey: queryKey as RouteQuery<ReplyOf<R>>['queryKey'],
    queryFn: () => call(route, ...request),
    // Searches and moderators' queues are not kept on the phone.
    meta: { saved: route.access === 'member' },
  };
}

/** Marks the matching queries as stale, and fetches those on screen again. */
export async function refreshKey(queryKey: QueryKey): Promise<void> {
  // Query would reuse a first fetch that is under way, though it may predate the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Refreshes everything that was read from these routes, whatever the request. */
export async function refresh(...routes: Route[]): Promise<void> {
  await Promise.all(routes.map(({ path }) => refreshKey([path])));
}
