import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { fonts, radius, themedStyles } from '../core/theme';
import { Text } from './text';

export function shortCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** A violet pill with a number. It draws nothing for 0. */
export function CountBadge({ count, style }: Props): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.pill, style]}>
      <Text variant="tiny" tone="onFill" maxFontSizeMultiplier={1.3} style={styles.number}>
        {shortCount(count)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  number: { fontFamily: fonts.semiBold },
}));
