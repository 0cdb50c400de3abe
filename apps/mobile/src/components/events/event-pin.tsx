import type { Category } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../core/theme';
import { CategoryMark } from '../category';
import { Icon } from '../icon';

/** Android draws a marker into a bitmap, so the box has a fixed size that holds halo and badge. */
export const PIN_BOX = 64;

interface Props {
  category: Category;
  badge?: 'joined' | 'private' | null;
  selected?: boolean;
}

export function EventPin({ category, badge, selected }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={[styles.box, selected && styles.halo]}>
      <View style={[styles.ring, selected && styles.selectedRing]}>
        <CategoryMark category={category} shape="disc" size={selected ? 46 : 38} />
      </View>
      {badge && (
        <View style={styles.badge}>
          <Icon name={badge === 'joined' ? 'checkmark' : 'lock-closed'} size={12} tone="page" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: { width: PIN_BOX, height: PIN_BOX, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radius.pill, backgroundColor: colors.tint },
  ring: {
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.glyph,
    boxShadow: '0 2px 5px #00000040',
  },
  selectedRing: { backgroundColor: colors.accent },
  badge: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
