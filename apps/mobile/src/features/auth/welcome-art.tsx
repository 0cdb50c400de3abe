import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import darkStreets from '../../../assets/welcome-dark.png';
import lightStreets from '../../../assets/welcome-light.png';
import { EventPin, PIN_BOX } from '../../components/event-pin';
import { space, useTheme } from '../../core/theme';

const PINS = [
  { category: 'food_drink', left: '21%', top: '36%' },
  { category: 'nightlife', left: '70%', top: '28%' },
  { category: 'socializing', left: '48%', top: '55%' },
  { category: 'active_outdoor', left: '79%', top: '62%' },
  { category: 'entertainment_culture', left: '18%', top: '74%' },
] as const;

/** A picture of a map: guests get no live one. It takes the height that the words leave. */
export function WelcomeArt(): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <View aria-hidden style={styles.art}>
      <Image
        source={scheme === 'dark' ? darkStreets : lightStreets}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[`${colors.page}00`, colors.page]}
        locations={[0.6, 1]}
        style={StyleSheet.absoluteFill}
      />
      {PINS.map(({ category, ...place }) => (
        <View key={category} style={[styles.pin, place]}>
          <EventPin category={category} selected={category === 'socializing'} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  art: { flex: 1, minHeight: 220, margin: -space.gutter },
  pin: { position: 'absolute', margin: -PIN_BOX / 2 },
});
