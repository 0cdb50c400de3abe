import type { Category } from '@hereabouts/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { motionMs, themes } from '../../core/theme';
import { CATEGORY_ICONS } from '../category';
import { Icon } from '../icon';
import { Photo } from '../photo';

const GLYPHS = [
  { size: 170, rotate: '-12deg', place: { right: -24, bottom: -34, opacity: 0.3 } },
  { size: 72, rotate: '14deg', place: { left: '9%', bottom: '15%', opacity: 0.24 } },
  { size: 50, rotate: '-20deg', place: { left: '38%', top: '16%', opacity: 0.18 } },
  { size: 40, rotate: '22deg', place: { left: '38%', bottom: '10%', opacity: 0.18 } },
] as const;

interface Props {
  category: Category;
  coverUrl: string | null;
  /** Gives the cover its size. */
  style?: StyleProp<ViewStyle>;
}

/** An event's photo, over the artwork of its category, which shows until then or without one. */
export function EventCover({ category, coverUrl, style }: Props): ReactNode {
  return (
    <LinearGradient
      aria-hidden
      colors={[themes.dark.categories[category], themes.light.categories[category]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.cover, style]}
    >
      {GLYPHS.map(({ size, rotate, place }) => (
        <View key={size} style={[styles.glyph, place, { transform: [{ rotate }] }]}>
          <Icon name={CATEGORY_ICONS[category]} size={size} tone="onFill" />
        </View>
      ))}
      {coverUrl && (
        <Photo url={coverUrl} transition={motionMs.normal} style={StyleSheet.absoluteFill} />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  glyph: { position: 'absolute' },
});
