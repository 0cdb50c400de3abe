import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '../../components/icon-button';
import { useIsOnline } from '../../core/server/online';
import { size, space, themedStyles } from '../../core/theme';

interface Props {
  /** How far above the bottom of the screen the buttons rest. */
  bottom: number;
  /** The preview card's top edge, which pushes the buttons up. */
  cardTop: SharedValue<number>;
  onLocate: () => void;
  onCreate: () => void;
}

export function MapButtons({ bottom, cardTop, onLocate, onCreate }: Props): ReactNode {
  const styles = useStyles();
  const restingEdge = useWindowDimensions().height - bottom;
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(0, cardTop.get() - restingEdge) }],
  }));

  return (
    <Animated.View style={[styles.buttons, { bottom: bottom + space.md }, rise]}>
      <IconButton kind="floating" icon="locate" label="Show where I am" onPress={onLocate} />
      <IconButton
        kind="primary"
        icon="add"
        label="New event"
        diameter={size.mainButton}
        disabled={!useIsOnline()}
        style={styles.create}
        onPress={onCreate}
      />
    </Animated.View>
  );
}

const useStyles = themedStyles(({ shadow }) => ({
  buttons: { position: 'absolute', right: space.gutter, alignItems: 'center', gap: space.md },
  create: { boxShadow: shadow },
}));
