import { api } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { goTo } from '../../core/routing/navigate';
import { hasCode } from '../../core/server/failure';
import { call } from '../../core/server/http';
import { useIsOnline } from '../../core/server/online';
import { refreshMe, setMe } from '../../core/session/session';
import { showError } from '../../core/toast';
import type { BoostState } from './boost-state';

function openPaywall(): void {
  goTo('Paywall', { benefit: 'boost' });
}

export function BoostButton({ phase }: Pick<BoostState, 'phase'>): ReactNode {
  const isOnline = useIsOnline();
  const start = useMutation({
    mutationFn: async () => setMe(await call(api.startBoost)),
    onSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    onError(error) {
      if (hasCode(error, 'premium_required')) void refreshMe().then(openPaywall);
      else showError(error);
    },
  });

  switch (phase) {
    case 'locked':
      return <Button label="Boost with Premium" onPress={openPaywall} />;
    case 'ready':
      return (
        <Button
          icon="flash"
          label="Start boost"
          busy={start.isPending}
          disabled={!isOnline}
          onPress={() => start.mutate()}
        />
      );
    default:
      return <Button kind="secondary" label="See who visited" onPress={() => goTo('Visitors')} />;
  }
}
