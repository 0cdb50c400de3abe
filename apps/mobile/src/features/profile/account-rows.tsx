import type { Me } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { Row } from '../../components/row';
import { goTo } from '../../core/routing/navigate';
import { useMe } from '../../core/session/session-state';
import { dotted } from '../../core/words';

const VERIFICATION_CAPTIONS: Record<Me['verification'], string> = {
  none: 'Get the badge with a selfie',
  pending: 'Your selfie is in review',
  verified: 'You have the badge',
  rejected: 'Try again with a new selfie',
};

export function AccountRows(): ReactNode {
  const { verification, hideDistance, sleepMode, role } = useMe();

  return (
    <>
      <Row
        icon="checkmark-circle"
        title="Verification"
        caption={VERIFICATION_CAPTIONS[verification]}
        onPress={() => goTo('Verification')}
      />
      <Row
        icon="shield-checkmark"
        title="Privacy"
        caption={dotted(
          hideDistance ? 'Distance hidden' : 'Distance shown',
          sleepMode && 'Sleep mode on',
        )}
        onPress={() => goTo('Privacy')}
      />
      {role === 'moderator' && (
        <Row
          icon="flag"
          title="Moderation"
          caption="Reports and selfies to review"
          onPress={() => goTo('Moderation')}
        />
      )}
      <Row icon="settings" title="Settings" onPress={() => goTo('Settings')} />
    </>
  );
}
