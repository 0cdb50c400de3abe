import { api, type MapContent } from '@hereabouts/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useEventUpdates } from '../../core/cache/events';
import { useOnForget } from '../../core/cache/forget';
import { queryFor, refresh } from '../../core/cache/queries';
import { tell, useIsLive } from '../../core/server/live';
import { createSavedMemberStore } from '../../core/session/member-stores';
import { useNow } from '../../core/time/use-now';
import type { Area } from './area';
import { contains, toBbox } from './bounds';
import { type Filters, passing } from './filters';
import { mergeReply } from './merge-reply';

const REFETCH_EVERY_MS = 60_000;
const NOTHING: MapContent = { events: [], cells: [] };

const useKnownContent = createSavedMemberStore(NOTHING, { name: 'map' });

/** The server's word on an area, kept live while the map is on screen. */
function useAreaQuery(
  area: Area | null,
  { categories, when }: Filters,
): UseQueryResult<MapContent> {
  const bbox = area ? toBbox(area.bounds) : '';
  const isShown = useIsFocused() && area !== null;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  const query = useQuery({
    ...queryFor(api.getMapEvents, {
      query: { bbox, categories: categories.join(','), when, timeZone },
    }),
    enabled: isShown,
    staleTime: 0,
    refetchInterval: REFETCH_EVERY_MS,
    // Each pan is a query of its own. Kept, they would crowd the chats out of the saved cache.
    gcTime: 0,
    meta: { saved: false },
  });

  // An area with counted cells changes too often to follow, and one change would hardly show.
  const isWatching = useIsLive() && isShown && !query.data?.cells.length;
  useEffect(() => tell('map:watch', { bbox: isWatching ? bbox : null }), [bbox, isWatching]);
  useEventUpdates(() => refresh(api.getMapEvents));

  return query;
}

interface MapContentState {
  content: MapContent;
  query: UseQueryResult<MapContent>;
}

/** The pins and cells to show, which stay while the next area loads. */
export function useMapContent(area: Area | null, filters: Filters): MapContentState {
  const query = useAreaQuery(area, filters);
  const { data: reply, dataUpdatedAt, isEnabled: isShown } = query;
  const { events, cells } = useKnownContent();
  const now = useNow();

  useLayoutEffect(() => {
    if (!reply || !area) return;
    const passes = passing(filters, new Date());
    useKnownContent.setState((known) =>
      mergeReply(known, reply, (event) => contains(area.bounds, event.location) && passes(event)),
    );
  }, [reply, dataUpdatedAt, area, filters]);

  // Only an area that is on screen is fetched again at once, so only its pins may stay until then.
  useOnForget(() => useKnownContent.setState(isShown && reply ? reply : NOTHING));

  const content = useMemo(
    () => ({ events: events.filter(passing(filters, now)), cells }),
    [events, cells, filters, now],
  );
  return { content, query };
}
