import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useIsOnline } from '../../core/server/online';
import { radius, space, themedStyles, type Tone } from '../../core/theme';
import { TextButton } from '../button';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

interface Props {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A standing condition that the member should know of, perhaps with the way out of it. */
export function Banner({ icon, message, tone = 'accent', action, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.banner, style]}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return <Banner icon="cloud-offline" tone="waiting" message="Offline" style={styles.offline} />;
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  message: { flex: 1, paddingVertical: space.sm },
  offline: { marginHorizontal: space.gutter, marginTop: space.sm, marginBottom: space.xs },
}));
