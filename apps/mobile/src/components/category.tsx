import { type Category, CATEGORY_NAMES } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../core/theme';
import { Chip, type ChipProps } from './chip';
import { Icon, type IconName } from './icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  socializing: 'people',
  food_drink: 'restaurant',
  active_outdoor: 'bicycle',
  entertainment_culture: 'color-palette',
  travel_exploring: 'airplane',
  nightlife: 'moon',
  health_wellness: 'leaf',
  ride_sharing: 'car',
  shopping: 'bag-handle',
  other: 'sparkles',
};

interface MarkProps {
  category: Category;
  size: number;
  shape?: 'tile' | 'disc';
}

/** A category's glyph on its colour. The glyph is never left out: some colours look alike. */
export function CategoryMark({ category, size, shape = 'tile' }: MarkProps): ReactNode {
  const backgroundColor = useTheme().categories[category];
  const borderRadius = shape === 'disc' ? size / 2 : size * 0.27;

  return (
    <View style={[styles.mark, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={CATEGORY_ICONS[category]} size={Math.round(size * 0.52)} tone="glyph" />
    </View>
  );
}

type CategoryChipProps = Pick<ChipProps, 'selected' | 'role' | 'onPress'> & { category: Category };

export function CategoryChip({ category, ...rest }: CategoryChipProps): ReactNode {
  return (
    <Chip
      label={CATEGORY_NAMES[category]}
      icon={CATEGORY_ICONS[category]}
      iconColor={useTheme().categories[category]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ mark: { alignItems: 'center', justifyContent: 'center' } });
