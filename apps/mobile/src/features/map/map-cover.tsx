import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { themedStyles } from '../../core/theme';

/** Fades the map out as the list opens over its logo, without which the map may not be shown. */
export function MapCover({ listOpenness }: { listOpenness: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const fading = useAnimatedStyle(() => ({ opacity: Math.max(0, listOpenness.get()) }));
  return <Animated.View style={[styles.cover, fading]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.page, pointerEvents: 'none' },
}));
