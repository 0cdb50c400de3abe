import type { ReactNode } from 'react';
import { EmptyState } from '../components/states/empty-state';
import { goTo } from '../core/routing/navigate';
import { useMe } from '../core/session/session-state';
import { SelfieSteps } from '../features/verification/selfie-steps';
import { VerificationPage } from '../features/verification/verification-page';
import { VerificationStatus } from '../features/verification/verification-status';

export function VerificationScreen(): ReactNode {
  const { verification, photoUrls } = useMe();
  if (verification === 'pending' || verification === 'verified') {
    return <VerificationStatus status={verification} />;
  }
  if (photoUrls.length > 0) return <SelfieSteps />;

  return (
    <VerificationPage>
      <EmptyState
        icon="person-circle"
        title="Add a profile photo first"
        body="To verify you, a moderator compares a selfie with your photos."
        action={{ label: 'Add a photo', onPress: () => goTo('EditProfile') }}
      />
    </VerificationPage>
  );
}
