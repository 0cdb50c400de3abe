import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';
import { size, useTheme } from '../../core/theme';

interface Props {
  label: string;
  range: { min: number; max: number };
  value: number;
  /** The value in words, such as "10 km". */
  reading: string;
  onChange: (value: number) => void;
}

export function SliderField({ label, range, value, reading, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <View aria-hidden style={styles.labelLine}>
        <Text tone="muted">{label}</Text>
        <Text variant="lead">{reading}</Text>
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: reading }}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        tapToSeek
        value={value}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labelLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slider: { height: size.touch },
});
