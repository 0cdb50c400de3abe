import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, type Tone, useTheme } from '../core/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For a colour that is no tone, such as a category's. */
  color?: string;
}

/** Always decoration: whatever holds an icon carries the label. */
export function Icon({ name, size = 20, tone = 'text', color }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}

/** An icon on a tinted square, as it leads a row. */
export function IconTile({ name, size = 40, tone = 'accent' }: Omit<Props, 'color'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, tone !== 'accent' && styles.neutral, { width: size, height: size }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
  neutral: { backgroundColor: colors.raised },
}));
