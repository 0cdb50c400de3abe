import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motionMs } from '../../../core/theme';
import { FITTED, keptOnScreen, type Zoom, zoomedAbout } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_AT = 120;

interface Props {
  /** Width over height of what is shown, which is fitted to the screen. */
  aspect: number;
  onDismiss: () => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, drag to look around, and drag it away to leave. */
export function Zoomable({ aspect, onDismiss, children }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(FITTED);

  function zoomedAt(x: number, y: number, factor: number): Zoom {
    'worklet';
    return zoomedAbout(zoom.get(), { x: x - width / 2, y: y - height / 2 }, factor);
  }

  function settleAt(wanted: Zoom): void {
    'worklet';
    const allowed = keptOnScreen(wanted, { width, height }, aspect);
    zoom.set(withTiming(allowed, { duration: motionMs.normal }));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange }) => zoom.set(zoomedAt(focalX, focalY, scaleChange)))
    .onEnd(() => settleAt(zoom.get()));

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set({ scale, x: x + changeX, y: y + changeY });
    })
    .onEnd(({ translationY }) => {
      if (zoom.get().scale === 1 && Math.abs(translationY) > DISMISS_AT) scheduleOnRN(onDismiss);
      else settleAt(zoom.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) =>
      settleAt(zoom.get().scale > 1 ? FITTED : zoomedAt(x, y, DOUBLE_TAP_SCALE)),
    );

  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
