import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import darkStreets from '../../../assets/welcome-dark.png';
import lightStreets from '../../../assets/welcome-light.png';
import { useTheme } from '../../core/theme';
import { EventPin, PIN_BOX } from './event-pin';

const PINS = [
  { category: 'food_drink', left: '21%', top: '36%' },
  { category: 'nightlife', left: '70%', top: '28%' },
  { category: 'socializing', left: '48%', top: '55%' },
  { category: 'active_outdoor', left: '79%', top: '62%' },
  { category: 'entertainment_culture', left: '18%', top: '74%' },
] as const;

/** A picture of a map, for those who get no live one yet. `children` lie under its pins. */
export function MapArt({ style, children }: ViewProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Image
        source={scheme === 'dark' ? darkStreets : lightStreets}
        style={StyleSheet.absoluteFill}
      />
      {children}
      {PINS.map(({ category, ...place }) => (
        <View key={category} style={[styles.pin, place]}>
          <EventPin category={category} selected={category === 'socializing'} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', margin: -PIN_BOX / 2 },
});
