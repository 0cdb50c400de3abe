import { api, type Me } from '@hereabouts/contract';
import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { Row } from '../../components/row';
import { useRefreshOnFocus } from '../../core/cache/use-refresh-on-focus';
import { goTo } from '../../core/routing/navigate';
import { useMe } from '../../core/session/session-state';
import { useNow } from '../../core/time/use-now';
import { boostStateAt, describeBoost } from './boost-state';
import { useVisitors } from './use-visitors';

/** Null for a free member. */
export function describeSubscription({ isPremium, premiumUntil }: Me): string | null {
  return isPremium && premiumUntil ? `Active until ${format(premiumUntil, 'PP')}` : null;
}

export function PremiumRow(): ReactNode {
  const caption = describeSubscription(useMe()) ?? 'See everyone, and more';
  return <Row icon="diamond" title="Premium" caption={caption} onPress={() => goTo('Paywall')} />;
}

export function VisitorsRow(): ReactNode {
  const visitors = useVisitors().data?.pages[0];
  useRefreshOnFocus(api.getVisitors);
  return (
    <Row
      icon="eye"
      title="Profile visitors"
      caption={visitors && `${visitors.weekCount || 'None'} this week`}
      onPress={() => goTo('Visitors')}
    />
  );
}

export function BoostRow(): ReactNode {
  const caption = describeBoost(boostStateAt(useMe(), useNow()));
  return <Row icon="flash" title="Boost" caption={caption} onPress={() => goTo('Boost')} />;
}
