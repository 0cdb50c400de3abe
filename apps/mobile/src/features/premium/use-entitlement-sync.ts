import { api } from '@hereabouts/contract';
import { useEffect, useEffectEvent } from 'react';
import { queryClient, refresh } from '../../core/cache/queries';
import { useCatchUp, useIsLive } from '../../core/server/live';
import { refreshMe, setMe } from '../../core/session/session';
import { useMe, useSession } from '../../core/session/session-state';
import { useNow } from '../../core/time/use-now';
import { syncEntitlement } from './entitlement';

/** The lists are dropped, not just refreshed, so that locked rows do not live on offline. */
function reloadWhenPremiumChanges(): () => void {
  return useSession.subscribe(({ me }, before) => {
    if (!me || me.isPremium === before.me?.isPremium) return;
    for (const { path } of [api.getPeople, api.getVisitors]) {
      void queryClient.resetQueries({ queryKey: [path] });
    }
    void refresh(api.getFriendCounts);
  });
}

/** Makes Premium unlock and lock again while the app runs. */
export function useEntitlementSync(): void {
  const me = useMe();
  const isLive = useIsLive();
  const now = useNow();
  const hasRunOut = me.premiumUntil !== null && new Date(me.premiumUntil) <= now;

  const renewOrLapse = useEffectEvent(async () => {
    if (!me.isPremium) return;
    if (!isLive) return setMe({ ...me, isPremium: false });
    await syncEntitlement();
    await refreshMe();
  });

  useCatchUp(syncEntitlement);
  useEffect(() => reloadWhenPremiumChanges(), []);
  useEffect(() => {
    if (hasRunOut) void renewOrLapse();
  }, [hasRunOut]);
}
