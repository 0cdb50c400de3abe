import type { Category } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { goTo } from '../../core/routing/navigate';
import type { PremiumBenefit } from '../../core/routing/routes';
import { radius, space, themedStyles, useTheme } from '../../core/theme';
import { Button } from '../button';
import { Card } from '../card';
import { IconTile } from '../icon';
import { Text } from '../text';

const ROW_HEIGHT = 86;
const HUES: Category[] = [
  'travel_exploring',
  'shopping',
  'health_wellness',
  'food_drink',
  'nightlife',
];

interface SmudgeProps {
  color: string;
  width: DimensionValue;
  height: number;
}

/** A shape under a shadow of its own colour looks blurred, the same on iOS and Android. */
function Smudge({ color, ...size }: SmudgeProps): ReactNode {
  const boxShadow = `0 0 14px 10px ${color}`;
  return <View style={{ ...size, borderRadius: radius.pill, backgroundColor: color, boxShadow }} />;
}

interface Props {
  title: string;
  actionLabel: string;
  benefit: PremiumBenefit;
  rowCount: 3 | 5;
}

/** Stands for the people whom Premium would show. No real member is under the blur. */
export function LockedRows({ title, actionLabel, benefit, rowCount }: Props): ReactNode {
  const styles = useStyles();
  const { colors, categories } = useTheme();
  const minHeight = rowCount * (ROW_HEIGHT + space.md) - space.md;

  return (
    <View style={[styles.teaser, { minHeight }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.rows]}>
        {HUES.slice(0, rowCount).map((hue, index) => (
          <View key={hue} style={[styles.row, { opacity: 0.6 * (1 - index / rowCount) }]}>
            <Smudge color={categories[hue]} width={32} height={32} />
            <View style={styles.lines}>
              <Smudge color={colors.outline} width="45%" height={2} />
              <Smudge color={colors.outline} width="70%" height={1} />
            </View>
          </View>
        ))}
      </View>
      <Card style={styles.offer}>
        <IconTile name="lock-closed" />
        <Text variant="lead" centered>
          {title}
        </Text>
        <Button compact label={actionLabel} onPress={() => goTo('Paywall', { benefit })} />
      </Card>
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  teaser: { alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  offer: { alignItems: 'center', padding: space.lg, boxShadow: shadow },
  rows: { gap: space.md },
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 40,
    paddingHorizontal: 26,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  lines: { flex: 1, gap: 28 },
}));
