import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Pages } from '../../core/cache/pages';
import { size, useTheme } from '../../core/theme';
import { TextButton } from '../button';
import { Loaded } from '../states/loaded';
import { List } from './list';

function NextPage({ query }: { query: Pages<unknown> }): ReactNode {
  const { colors } = useTheme();
  if (query.isFetching) {
    return <ActivityIndicator color={colors.muted} style={{ height: size.touch }} />;
  }
  return <TextButton label="Show more" onPress={() => query.fetchNextPage()} />;
}

interface Props<Page, Row> extends Omit<FlashListProps<Row>, 'data' | 'onRefresh'> {
  query: Pages<Page>;
  toRows: (pages: Page[]) => Row[];
  keyExtractor: (row: Row) => string;
  empty: ReactNode;
}

/** A list in all its states, which loads the next page as its end comes near. */
export function PagedList<Page, Row>(props: Props<Page, Row>): ReactNode {
  const { query, toRows, ListFooterComponent, ...list } = props;

  /** Rows can shift between two fetches, so one of them may be on both pages. */
  function withoutRepeats(rows: Row[]): Row[] {
    return [...new Map(rows.map((row) => [list.keyExtractor(row), row])).values()];
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Loaded query={query}>
      {({ pages }) => (
        <List
          data={withoutRepeats(toRows(pages))}
          onRefresh={query.refetch}
          onEndReached={loadMore}
          ListFooterComponent={query.hasNextPage ? <NextPage query={query} /> : ListFooterComponent}
          {...list}
        />
      )}
    </Loaded>
  );
}
