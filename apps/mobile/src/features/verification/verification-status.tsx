import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/avatar';
import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { goBack } from '../../core/navigate';
import { useMe } from '../../core/session-state';
import { radius, space, themedStyles } from '../../core/theme';
import { VerificationPage } from './verification-page';

const STATUSES = {
  pending: {
    mark: { name: 'time', tone: 'waiting' },
    title: 'Your selfie is in review',
    body: 'A moderator will compare it with your photos. The result will show here.',
  },
  verified: {
    mark: { name: 'checkmark-circle', tone: 'accent' },
    title: 'You’re verified',
    body: 'The badge shows wherever your name does. A new main photo needs a new selfie.',
  },
} as const;

export function VerificationStatus({ status }: { status: keyof typeof STATUSES }): ReactNode {
  const styles = useStyles();
  const { displayName, photoUrls } = useMe();
  const { mark, title, body } = STATUSES[status];

  return (
    <VerificationPage footer={<Button label="Done" onPress={goBack} />}>
      <View style={styles.status}>
        <View style={styles.halo}>
          <Avatar member={{ displayName, photoUrl: photoUrls[0] ?? null }} size={136} />
          <View style={styles.mark}>
            <Icon {...mark} size={44} />
          </View>
        </View>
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

const useStyles = themedStyles(({ colors }) => ({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.gutter,
  },
  halo: {
    marginBottom: space.md,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  mark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
}));
