import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/icon';
import { motionMs, space } from '../../../core/theme';

const REPLY_AT = 56;
const LONGEST_PULL = 80;
/** A finger that first strays this far up, down or right is scrolling or going back. */
const STRAY = 10;

function tick(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

interface Props {
  onReply?: () => void;
  children: ReactNode;
}

/** The swipe goes left, because on iOS a swipe to the right goes back from anywhere on the screen. */
export function SwipeToReply({ onReply, children }: Props): ReactNode {
  const pull = useSharedValue(0);

  const swipe = Gesture.Pan()
    .withTestId('swipe-to-reply')
    .enabled(onReply !== undefined)
    .activeOffsetX(-2 * STRAY)
    .failOffsetX(STRAY)
    .failOffsetY([-STRAY, STRAY])
    .onUpdate(({ translationX }) => {
      const distance = Math.min(Math.max(-translationX, 0), LONGEST_PULL);
      if (distance >= REPLY_AT && pull.get() < REPLY_AT) scheduleOnRN(tick);
      pull.set(distance);
    })
    .onEnd(({ translationX }, wasReleased) => {
      if (onReply && wasReleased && -translationX >= REPLY_AT) scheduleOnRN(onReply);
      pull.set(withTiming(0, { duration: motionMs.normal }));
    });

  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: -pull.get() }] }));
  const appearing = useAnimatedStyle(() => {
    const share = Math.min(pull.get() / REPLY_AT, 1);
    return { opacity: share, transform: [{ scale: share }] };
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[styles.hint, appearing]}>
          <Icon name="arrow-undo" tone="accent" />
        </Animated.View>
        <Animated.View style={sliding}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: 0, bottom: 0, right: space.md, justifyContent: 'center' },
});
