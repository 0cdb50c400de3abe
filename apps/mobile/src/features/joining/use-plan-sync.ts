import { api } from '@hereabouts/contract';
import { useMemo } from 'react';
import { cachedEvents, usePlanUpdates } from '../../core/cache/events';
import { forgetWhatWasSeen } from '../../core/cache/forget';
import { usePlans } from '../../core/cache/plans';
import { queryClient, queryFor, refresh } from '../../core/cache/queries';
import { seatsInDoubt } from './lost-seats';
import { useOnChange } from './use-on-change';

/** An event also leaves the plans by ending. Unless the server says so, the seat counts as lost. */
async function forgetIfLost(id: string): Promise<void> {
  const { queryKey, queryFn } = queryFor(api.getEvent, { params: { id } });
  const event = await queryFn().catch(() => null);
  if (event && !event.detailsHidden) queryClient.setQueryData(queryKey, event);
  else forgetWhatWasSeen();
}

/** Keeps the member's plans live, whichever screen is open. */
export function usePlanSync(): void {
  const { data } = usePlans('upcoming');
  const plans = useMemo(() => data?.pages.flatMap((page) => page.events) ?? [], [data]);

  usePlanUpdates(() => refresh(api.getPlans));

  // The server's word to forget a private event reaches only an app that is connected just then.
  useOnChange(plans, (before) => {
    if (data) seatsInDoubt([...before, ...cachedEvents()], plans).forEach(forgetIfLost);
  });
}
