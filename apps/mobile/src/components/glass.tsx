import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { themedStyles, useTheme } from '../core/theme';

/** The ground of whatever floats: Liquid Glass or blur on iOS, and solid on Android. */
export function Glass({ style, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();

  if (Platform.OS !== 'ios') return <View style={[styles.edge, styles.solid, style]} {...rest} />;
  if (isLiquidGlassAvailable()) return <GlassView colorScheme={scheme} style={style} {...rest} />;
  return <BlurView tint={scheme} intensity={90} style={[styles.edge, style]} {...rest} />;
}

const useStyles = themedStyles(({ colors }) => ({
  edge: { overflow: 'hidden', borderWidth: 1, borderColor: colors.outline },
  solid: { backgroundColor: colors.surface },
}));
