import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVisibleData, QueryContent } from './query-content';
import { spacing } from './theme';
import { useRefreshControl } from './use-refresh-control';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  renderItem: (item: Item) => ReactNode;
  /** Shown only after a successful fetch of no items. */
  empty: ReactNode;
}

/** The content of a `Screen` with `scrolls={false}`: a list that loads its next page at the end. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  const items = getVisibleData(query)?.pages.flatMap((page) => page.items) ?? [];

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <QueryContent query={query}>{() => items.length === 0 && empty}</QueryContent>
      }
      onEndReached={() => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }))}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  item: { paddingTop: spacing.md },
});
