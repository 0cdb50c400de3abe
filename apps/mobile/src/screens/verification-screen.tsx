import type { Me } from '@hereabouts/contract';
import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from '../components/empty-state';
import { goBack, goTo } from '../core/navigate';
import { useMe } from '../core/session-state';
import { SelfieSteps } from '../features/verification/selfie-steps';
import { VerificationPage } from '../features/verification/verification-page';

function whyNoSelfie({ verification, photoUrls }: Me): ComponentProps<typeof EmptyState> | null {
  if (verification === 'verified') {
    return {
      icon: 'checkmark-circle',
      title: 'You’re verified',
      body: 'The badge shows wherever your name does. A new main photo needs a new selfie.',
      action: { label: 'Done', onPress: goBack },
    };
  }
  if (verification === 'pending') {
    return {
      icon: 'hourglass',
      title: 'Your selfie is in review',
      body: 'A moderator will compare it with your photos. The result will show here.',
      action: { label: 'Done', onPress: goBack },
    };
  }
  if (photoUrls.length === 0) {
    return {
      icon: 'person-circle',
      title: 'Add a profile photo first',
      body: 'To verify you, a moderator compares a selfie with your photos.',
      action: { label: 'Add a photo', onPress: () => goTo('EditProfile') },
    };
  }
  return null;
}

export function VerificationScreen(): ReactNode {
  const reason = whyNoSelfie(useMe());
  if (!reason) return <SelfieSteps />;

  return (
    <VerificationPage>
      <EmptyState {...reason} />
    </VerificationPage>
  );
}
