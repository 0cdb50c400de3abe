import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../core/theme';
import { useBottomClearance } from './screen';
import { type Refresh, Scroll, usePullToRefresh } from './scroll';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Usually an `EmptyState`, which is centred in the space that the rows would take. */
  empty: ReactNode;
  onRefresh?: Refresh;
}

function Gap(): ReactNode {
  return <View style={{ height: space.md }} />;
}

/** A screen's list of rows, with its gutters and pull to refresh. */
export function List<Item>({ empty, onRefresh, ...rest }: Props<Item>): ReactNode {
  const refreshControl = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomClearance() + space.gutter;
  if (!rest.data?.length) return <Scroll onRefresh={onRefresh}>{empty}</Scroll>;

  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // By default a row that arrives at the top would be pushed out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: space.gutter,
        paddingTop: space.md,
        paddingBottom,
      }}
      {...rest}
    />
  );
}
