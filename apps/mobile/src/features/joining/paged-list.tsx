import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { TextButton } from '../../components/button';
import { List } from '../../components/list';
import { Loaded } from '../../components/loaded';
import type { Pages } from '../../core/pages';
import { size, useTheme } from '../../core/theme';

function NextPage({ query }: { query: Pages<unknown> }): ReactNode {
  const { colors } = useTheme();
  if (!query.hasNextPage) return null;
  if (query.isFetching) {
    return <ActivityIndicator color={colors.muted} style={{ height: size.touch }} />;
  }
  return <TextButton label="Show more" onPress={() => query.fetchNextPage()} />;
}

interface Props<Page, Row> extends Omit<FlashListProps<Row>, 'data' | 'onRefresh'> {
  query: Pages<Page>;
  toRows: (pages: Page[]) => Row[];
  empty: ReactNode;
}

/** A list in all its states, which loads the next page as its end comes near. */
export function PagedList<Page, Row>({ query, toRows, ...list }: Props<Page, Row>): ReactNode {
  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Loaded query={query}>
      {({ pages }) => (
        <List
          data={toRows(pages)}
          onRefresh={query.refetch}
          onEndReached={loadMore}
          ListFooterComponent={<NextPage query={query} />}
          {...list}
        />
      )}
    </Loaded>
  );
}
