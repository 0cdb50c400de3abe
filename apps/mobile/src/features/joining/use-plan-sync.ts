import { api } from '@hereabouts/contract';
import { useMemo } from 'react';
import { cachedEvents, useEventUpdates } from '../../core/events';
import { forgetWhatWasSeen } from '../../core/forget';
import { usePlans } from '../../core/plans';
import { refresh } from '../../core/queries';
import { hasLostPrivateSeat } from './lost-seats';
import { useOnChange } from './use-on-change';

/** Keeps the member's plans live, whichever screen is open. */
export function usePlanSync(): void {
  const { data, hasNextPage } = usePlans('upcoming');
  const plans = useMemo(() => data?.pages.flatMap((page) => page.events) ?? [], [data]);

  // Most updates are about strangers' events on the map, and those change no plan.
  useEventUpdates((eventIds) => {
    const mine = [...plans, ...cachedEvents()].filter((event) => event.participation !== null);
    if (hasNextPage || mine.some(({ id }) => eventIds.includes(id))) void refresh(api.getPlans);
  });

  // The server's word to forget a private event reaches only an app that is connected just then.
  useOnChange(plans, (before) => {
    if (data && hasLostPrivateSeat([...before, ...cachedEvents()], plans)) forgetWhatWasSeen();
  });
}
