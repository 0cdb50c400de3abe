import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/text';
import { radius, space, themedStyles } from '../../core/theme';

export function NoteBubble({ note }: { note: string }): ReactNode {
  return (
    <View style={useStyles().bubble}>
      <Text selectable>{note}</Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.raised },
}));
