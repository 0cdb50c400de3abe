import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const DIMMED = { opacity: 0.75 };
const SHRUNK = { transform: [{ scale: 0.97 }] };

/** Under every control, so that all of them answer a press in the same way. */
export function Tappable({ style, ...rest }: TappableProps): ReactNode {
  const reducesMotion = useReducedMotion();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && DIMMED, pressed && !reducesMotion && SHRUNK]}
      {...rest}
    />
  );
}
