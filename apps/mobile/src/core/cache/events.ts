import { api, type EventView } from '@hereabouts/contract';
import { type DataTag, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { goTo } from '../routing/navigate';
import { tell, useIsLive } from '../server/live';
import { onServerEvent } from '../server/socket';
import { queryClient, queryFor, refresh, refreshKey } from './queries';

const GATHER_UPDATES_MS = 250;

/** An id for each card or screen that shows an event, so an id can be here twice. */
const onScreen: string[] = [];

function keyOf(id: string): DataTag<QueryKey, EventView, Error> {
  return queryFor(api.getEvent, { params: { id } }).queryKey;
}

function tellWhatIsOnScreen(): void {
  tell('event:watch', { eventIds: [...new Set(onScreen)] });
}

/** One event, kept live for as long as it is on screen. */
export function useEvent(id: string): UseQueryResult<EventView> {
  const isLive = useIsLive();

  useEffect(() => {
    if (!isLive) return;
    onScreen.push(id);
    tellWhatIsOnScreen();
    return () => {
      onScreen.splice(onScreen.indexOf(id), 1);
      tellWhatIsOnScreen();
    };
  }, [id, isLive]);

  // No updates arrive for an event that is off screen, so a cached one is always checked.
  return useQuery({ ...queryFor(api.getEvent, { params: { id } }), staleTime: 0 });
}

/** Shows the reply to a write at once, wherever the event is open. */
export async function storeEvent(event: EventView): Promise<void> {
  const queryKey = keyOf(event.id);
  // A read that began before the write would put the old state back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, event);
  void refresh(api.getPlans);
}

/** Opens an event that a list already holds, so that it shows at once, and offline too. */
export function openEvent(event: EventView): void {
  queryClient.setQueryData(keyOf(event.id), event);
  goTo('Event', { eventId: event.id });
}

/** Every event that has been opened and is still in the cache. */
export function cachedEvents(): EventView[] {
  return queryClient
    .getQueriesData<EventView>({ queryKey: [api.getEvent.path] })
    .flatMap(([, event]) => event ?? []);
}

export function refreshEvent(id: string): Promise<void> {
  return refreshKey(keyOf(id));
}

type HandleUpdates = (eventIds: string[]) => unknown;

/**
 * Gathers updates, so that a burst of joins costs one refetch. The next batch waits for the
 * promise that `handle` returns: on a slow link it would cancel each refetch before its answer came.
 */
function useGathered(name: 'event:update' | 'plan:update', handle: HandleUpdates): void {
  const onUpdates = useEffectEvent(handle);

  useEffect(() => {
    const gathered = new Set<string>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function deliver(): Promise<void> {
      const eventIds = [...gathered];
      gathered.clear();
      await onUpdates(eventIds);
      timer = gathered.size > 0 ? setTimeout(deliver, GATHER_UPDATES_MS) : undefined;
    }

    const stopListening = onServerEvent(name, ({ eventId }) => {
      gathered.add(eventId);
      timer ??= setTimeout(deliver, GATHER_UPDATES_MS);
    });
    return () => {
      stopListening();
      gathered.clear();
      clearTimeout(timer);
    };
  }, [name]);
}

/** Changes to any event that is on screen, on the map or among the member's plans. */
export function useEventUpdates(handle: HandleUpdates): void {
  useGathered('event:update', handle);
}

/** Changes to the events that the member has taken part in, on whichever phone. */
export function usePlanUpdates(handle: HandleUpdates): void {
  useGathered('plan:update', handle);
}
