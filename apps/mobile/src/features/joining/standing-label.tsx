import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { typeScale } from '../../core/theme';
import type { Standing } from './standing';

interface Props {
  standing: Omit<Standing, 'shortLabel'>;
  variant: 'strong' | 'label';
}

export function StandingLabel({ standing: { icon, label, tone }, variant }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} tone={tone} size={typeScale[variant].fontSize + 2} />
      <Text variant={variant} tone={tone} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
