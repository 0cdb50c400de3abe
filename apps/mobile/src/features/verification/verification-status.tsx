import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Portrait } from '../../components/members/portrait';
import { Text } from '../../components/text';
import { goBack } from '../../core/routing/navigate';
import { useMe } from '../../core/session/session-state';
import { space } from '../../core/theme';
import { VerificationPage } from './verification-page';

const STATUSES = {
  pending: {
    mark: 'hourglass',
    title: 'Your selfie is in review',
    body: 'A moderator will compare it with your photos. The result will show here.',
  },
  verified: {
    mark: 'checkmark-sharp',
    title: 'You’re verified',
    body: 'The badge shows wherever your name does. A new main photo needs a new selfie.',
  },
} as const;

export function VerificationStatus({ status }: { status: keyof typeof STATUSES }): ReactNode {
  const { displayName, photoUrls } = useMe();
  const { mark, title, body } = STATUSES[status];

  return (
    <VerificationPage footer={<Button label="Done" onPress={goBack} />}>
      <View style={styles.status}>
        <Portrait
          member={{ displayName, photoUrl: photoUrls[0] ?? null }}
          mark={mark}
          lit={status === 'verified'}
        />
        <Text variant="heading" centered>
          {title}
        </Text>
        <Text tone="muted" centered>
          {body}
        </Text>
      </View>
    </VerificationPage>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.gutter,
  },
});
