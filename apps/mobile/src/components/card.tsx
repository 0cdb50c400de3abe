import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '../core/theme';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props extends ViewProps {
  /** The smaller padding, for a card that is one row of a list. */
  tight?: boolean;
  selected?: boolean;
  onPress?: () => void;
}

export function Card({ tight, selected, onPress, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const look = [styles.card, tight && styles.tight, selected && styles.selected, style];
  if (onPress) return <Tappable onPress={onPress} style={look} {...rest} />;
  return <View style={look} {...rest} />;
}

/** The small heading above a card or a group of rows. */
export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="label" tone="muted" style={{ marginTop: space.xs }}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tight: { padding: space.md },
  selected: { borderColor: colors.accent },
}));
