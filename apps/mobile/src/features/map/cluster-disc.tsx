import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/text';
import { radius, size, themedStyles } from '../../core/theme';

const HALO = 56;

/** At most four characters: "87", "1.2k", "34k". */
function abbreviated(count: number): string {
  if (count < 1000) return String(count);
  return `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000)}k`;
}

export function ClusterDisc({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={[styles.round, styles.halo]}>
      <View style={[styles.round, styles.disc]}>
        <Text variant={count < 1000 ? 'strong' : 'label'} tone="onFill" allowFontScaling={false}>
          {abbreviated(count)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  halo: { width: HALO, height: HALO, backgroundColor: colors.tint },
  disc: { width: size.touch, height: size.touch, backgroundColor: colors.fill },
}));
