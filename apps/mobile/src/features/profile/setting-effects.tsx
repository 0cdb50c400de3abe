import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icon';
import { rowStyles } from '../../components/row';
import { Text } from '../../components/text';
import { space } from '../../core/theme';

/** What a privacy setting does, and where it stops, so that no one trusts it too far. */
export function SettingEffects({ does, but }: { does: string; but: string }): ReactNode {
  return (
    <>
      <View style={styles.effect}>
        <Icon name="checkmark-circle" size={18} tone="going" />
        <Text variant="small" style={rowStyles.words}>
          {does}
        </Text>
      </View>
      <View style={styles.effect}>
        <Icon name="information-circle" size={18} tone="muted" />
        <Text variant="small" tone="muted" style={rowStyles.words}>
          {but}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ effect: { flexDirection: 'row', gap: space.sm } });
