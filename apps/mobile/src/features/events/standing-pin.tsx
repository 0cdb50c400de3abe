import type { Category } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EventPin } from '../../components/events/event-pin';
import { radius, themedStyles } from '../../core/theme';

const STEM_HEIGHT = 22;

/** Stands on its stem at the centre of the map, so it never hides the spot that it marks. */
export function StandingPin({ category }: { category: Category }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.upperHalf}>
      <View style={styles.stem} />
      <View style={styles.foot} />
      <EventPin category={category} selected />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  upperHalf: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: STEM_HEIGHT / 2,
    pointerEvents: 'none',
  },
  stem: {
    position: 'absolute',
    bottom: 0,
    width: 3,
    height: STEM_HEIGHT,
    backgroundColor: colors.accent,
  },
  foot: {
    position: 'absolute',
    bottom: -4,
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
