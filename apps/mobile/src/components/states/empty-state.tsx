import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../core/theme';
import { Button } from '../button';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  /** The next step. */
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, body, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.halo}>
        <Icon name={icon} size={32} tone="accent" />
      </View>
      <Text variant="lead" centered>
        {title}
      </Text>
      {body && (
        <Text tone="muted" centered>
          {body}
        </Text>
      )}
      {action && <Button compact style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  halo: {
    marginBottom: space.sm,
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  action: { minWidth: 160, marginTop: space.md },
}));
