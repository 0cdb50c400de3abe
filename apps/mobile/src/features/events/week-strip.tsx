import { format, parseISO } from 'date-fns';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { Tappable } from '../../components/tappable';
import { Text } from '../../components/text';
import { radius, space, themedStyles } from '../../core/theme';
import type { WallClock } from '../../device/date-picker';
import { dayOf, daysAfter, onDayOf } from './form-times';

interface Props {
  today: WallClock;
  value: WallClock;
  /** Gets `value`, moved to the chosen day. */
  onChange: (value: WallClock) => void;
}

/** The next seven days, each one tap away. */
export function WeekStrip({ today, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const week = Array.from({ length: 7 }, (_, days) => onDayOf(daysAfter(today, days), value));

  return (
    <Card role="radiogroup" style={styles.strip}>
      {week.map((time, daysAhead) => {
        const day = parseISO(dayOf(time));
        const isChosen = time === value;
        return (
          <Tappable
            key={dayOf(time)}
            role="radio"
            aria-label={format(day, 'EEEE, MMMM d')}
            aria-checked={isChosen}
            style={[styles.day, isChosen && styles.chosen]}
            onPress={() => {
              void selectionAsync();
              onChange(time);
            }}
          >
            <Text
              variant="tiny"
              tone={isChosen ? 'onFill' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {daysAhead === 0 ? 'Today' : format(day, 'EEE')}
            </Text>
            <Text
              variant="lead"
              tone={isChosen ? 'onFill' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {format(day, 'd')}
            </Text>
          </Tappable>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: 0, padding: space.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.fill },
}));
