import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

// Plain on purpose, so that the panel is never taken for a part of the product.

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

interface ControlProps {
  label: string;
  isOn?: boolean;
  onPress: () => void;
}

export function Control({ label, isOn, onPress }: ControlProps): ReactNode {
  return (
    <Pressable role="button" style={[styles.control, isOn && styles.on]} onPress={onPress}>
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

export function Note({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text selectable style={[styles.text, styles.note]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginBottom: 20 },
  title: { color: '#FDE68A', fontWeight: '700' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  control: { padding: 12, borderRadius: 6, backgroundColor: '#334155' },
  on: { backgroundColor: '#0F766E' },
  text: { color: '#FFFFFF' },
  note: { width: '100%' },
});
