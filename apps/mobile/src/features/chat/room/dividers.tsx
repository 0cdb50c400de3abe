import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/text';
import { radius, space, themedStyles } from '../../../core/theme';
import { useNow } from '../../../core/time/use-now';
import { describeSentDay } from '../words';

export function DayPill({ time }: { time: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Text role="heading" variant="label">
        {describeSentDay(time, useNow())}
      </Text>
    </View>
  );
}

export function UnreadDivider(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <Text role="heading" variant="label" tone="accent">
        New messages
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    alignSelf: 'center',
    marginTop: space.xs,
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.xs,
    paddingBottom: space.md,
    paddingHorizontal: space.gutter,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent, opacity: 0.4 },
}));
