import { CATEGORIES, type Category, CATEGORY_NAMES } from '@hereabouts/contract';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, space, themedStyles } from '../../core/theme';
import { Card } from '../card';
import { CategoryMark } from '../category';
import { MAX_TEXT_SCALE, Text } from '../text';

/** Holds "Entertainment" unbroken. With large text, that leaves room for one column only. */
const NARROWEST_TILE = 150;

interface Props {
  role: 'radio' | 'checkbox';
  /** Taller tiles, for a step that asks nothing else. */
  roomy?: boolean;
  isChosen: (category: Category) => boolean;
  onPress: (category: Category) => void;
}

/** Every category as a tile to choose. */
export function CategoryGrid({ role, roomy, isChosen, onPress }: Props): ReactNode {
  const styles = useStyles();
  const minWidth = NARROWEST_TILE * Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);

  return (
    <View role={role === 'radio' ? 'radiogroup' : undefined} style={styles.grid}>
      {CATEGORIES.map((category) => {
        const chosen = isChosen(category);
        return (
          <Card
            key={category}
            role={role}
            aria-label={CATEGORY_NAMES[category]}
            aria-checked={chosen}
            style={[styles.tile, !roomy && styles.low, chosen && styles.chosen, { minWidth }]}
            onPress={() => {
              void selectionAsync();
              onPress(category);
            }}
          >
            <CategoryMark category={category} size={36} />
            <Text variant="label" tone={chosen ? 'onFill' : 'text'} style={styles.name}>
              {CATEGORY_NAMES[category]}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexBasis: '40%', flexGrow: 1, gap: space.sm, padding: space.md },
  low: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingRight: space.sm,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.fill, backgroundColor: colors.fill },
  name: { flexShrink: 1 },
}));
