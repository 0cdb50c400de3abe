import type { ReactNode } from 'react';
import { View } from 'react-native';
import { rowStyles } from '../../components/row';
import { Bone, Skeleton } from '../../components/states/skeleton';
import { size, space } from '../../core/theme';

const FACT_WIDTHS = ['55%', '70%', '35%'] as const;

export function EventSkeleton(): ReactNode {
  return (
    <Skeleton style={{ gap: space.md, padding: space.gutter }}>
      <Bone width="100%" height={104} />
      <Bone width={130} height={size.chip} round />
      <Bone width="75%" height={36} />
      {FACT_WIDTHS.map((width) => (
        <View key={width} style={rowStyles.row}>
          <Bone width={40} height={40} />
          <Bone width={width} height={16} />
        </View>
      ))}
      <Bone width="100%" height={112} />
    </Skeleton>
  );
}
