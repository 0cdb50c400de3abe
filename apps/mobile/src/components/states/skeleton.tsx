import type { ReactNode } from 'react';
import { type DimensionValue, View, type ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radius, space, useTheme } from '../../core/theme';
import { Card } from '../card';
import { rowStyles } from '../row';

const PULSE = {
  animationName: { to: { opacity: 0.35 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface BoneProps {
  width: DimensionValue;
  height: number;
  round?: boolean;
}

/** A grey shape where something is about to be. */
export function Bone({ width, height, round }: BoneProps): ReactNode {
  const backgroundColor = useTheme().colors.outline;
  const borderRadius = round ? radius.pill : radius.sm;
  const shape = { width, height, borderRadius, backgroundColor, opacity: 0.8 };
  return <Animated.View style={[shape, !useReducedMotion() && PULSE]} />;
}

/** Holds the bones of whatever is loading, as one element for a screen reader. */
export function Skeleton(props: ViewProps): ReactNode {
  return <View accessible role="progressbar" aria-label="Loading" {...props} />;
}

export function SkeletonRows(): ReactNode {
  return (
    <Skeleton style={{ gap: space.md, padding: space.gutter, paddingTop: space.md }}>
      {[1, 0.75, 0.5, 0.25].map((opacity) => (
        <Card key={opacity} tight style={[rowStyles.row, { opacity }]}>
          <Bone width={52} height={52} />
          <View style={[rowStyles.words, { gap: space.sm }]}>
            <Bone width="65%" height={14} />
            <Bone width="40%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
