import type { EventView, Seats } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Text } from '../../components/text';
import { motionMs, radius, space, themedStyles } from '../../core/theme';
import { describeCount, describeSeatsLeft, isNearlyFull, speakSeats } from './words';

/** The share of seats that are taken. It draws nothing for an event without a limit. */
export function SeatMeter({ event }: { event: Seats }): ReactNode {
  const styles = useStyles();
  const { participantCount, maxParticipants } = event;
  const percent = (100 * participantCount) / (maxParticipants ?? Infinity);
  const filling = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: motionMs.slow }),
  }));
  if (!maxParticipants) return null;

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.taken, filling]} />
    </View>
  );
}

/** "1 seat left" and the count, over the meter. */
export function SeatSummary({ event }: { event: EventView }): ReactNode {
  const styles = useStyles();

  return (
    <>
      <View accessible aria-label={speakSeats(event)} style={styles.line}>
        <Text variant="strong" tone={isNearlyFull(event) ? 'waiting' : 'text'}>
          {event.status === 'scheduled' ? describeSeatsLeft(event) : 'Guests'}
        </Text>
        <Text variant="strong">{describeCount(event)}</Text>
      </View>
      <SeatMeter event={event} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  taken: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
