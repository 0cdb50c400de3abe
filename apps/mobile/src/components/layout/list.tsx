import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { useOnTabReselected } from '../../core/routing/use-on-tab-reselected';
import { space } from '../../core/theme';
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
  const list = useRef<FlashListRef<Item>>(null);
  useOnTabReselected(() => list.current?.scrollToTop({ animated: true }));
  if (!rest.data?.length) return <Scroll onRefresh={onRefresh}>{empty}</Scroll>;

  return (
    <FlashList
      ref={list}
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
