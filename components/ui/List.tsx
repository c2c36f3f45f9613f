import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { gaps, gutters } from '@/constants/layout';
import { useBottomInset } from '@/contexts/BottomInsetContext';
import { useColors } from '@/contexts/ThemeContext';
import type { PagedQuery } from '@/lib/api/types';
import { Button } from './Button';
import { QueryFallback } from './QueryState';
import { useRefreshControl } from './use-refresh-control';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: RefObject<FlashListRef<Item> | null>;
  gutter?: number;
  onRefresh?: () => Promise<unknown>;
}

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** The virtualised body of a `Screen`. It scrolls clear of the tab bar and the home indicator. */
export function List<Item>({
  ref,
  gutter = gutters.list,
  onRefresh,
  ...props
}: ListProps<Item>): ReactNode {
  const paddingBottom = useBottomInset() + gaps.section;
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      ItemSeparatorComponent={RowSeparator}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // New items arrive at the top and should be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingTop: 8, paddingBottom }}
      {...props}
    />
  );
}

/** The end of a paged list: a spinner while the next page loads, or Retry if it failed. */
export function NextPageFooter({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const colors = useColors();
  if (query.isFetchingNextPage)
    return (
      <ActivityIndicator color={colors.brand} aria-label="Loading more" style={styles.footer} />
    );
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      label="Couldn't load more. Retry"
      variant="text"
      size="small"
      onPress={query.fetchNextPage}
      style={styles.footer}
    />
  );
}

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  skeleton: ReactNode;
  emptyState: ReactElement;
}

/** A `List` over a paged query, with pull to refresh, paging and every state. */
export function PagedList<Item extends { id: string | number }>({
  query,
  skeleton,
  emptyState,
  ...props
}: PagedListProps<Item>): ReactNode {
  return (
    <List
      data={query.data}
      keyExtractor={(item) => String(item.id)}
      onRefresh={query.refetch}
      onEndReached={() => loadNextPage(query)}
      ListEmptyComponent={
        query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: gaps.row },
  footer: { marginTop: 16 },
});
