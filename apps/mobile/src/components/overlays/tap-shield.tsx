import { type ReactNode, useEffect } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { size } from '../../core/theme';

const DOUBLE_TAP_MS = 400;

const useTappedSpot = create<{ spot: { left: number; top: number } | null }>(() => ({
  spot: null,
}));

export function shieldFromSecondTap({ nativeEvent }: GestureResponderEvent): void {
  const { pageX: left, pageY: top } = nativeEvent;
  // A press by screen reader or keyboard has no place on the screen.
  if (left && top) useTappedSpot.setState({ spot: { left, top } });
}

/**
 * Briefly covers the spot where a button was tapped. Otherwise the second half of a double tap
 * would land on whatever took the button's place: the next step's button, or the next row's.
 */
export function TapShield(): ReactNode {
  const { spot } = useTappedSpot();

  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useTappedSpot.setState({ spot: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return spot && <View collapsable={false} style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    margin: -size.touch / 2,
  },
});
