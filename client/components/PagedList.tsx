import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { QueryFallback, type QueryStatus } from './QueryView';
import { ScreenBody } from './ScreenBody';
import { Spinner } from './Spinner';
import { Column } from './Stack';

interface PagedListProps<Item> {
  /** An infinite query loads its next page near the end of the list. */
  query: QueryStatus & {
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?: () => unknown;
  };
  /** `undefined` until the first page has loaded. */
  items: Item[] | undefined;
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Lets the list recycle rows of the same shape, when it mixes headings and cards. */
  getItemType?: (item: Item) => string;
  header?: ReactNode;
  /** Follows the last row, and scrolls with the list. */
  footer?: ReactNode;
  emptyState: ReactNode;
}

/** A virtualized list with every state: loading, failed, offline, empty, and pull to refresh. */
export function PagedList<Item>({
  query,
  items,
  getItemKey,
  renderItem,
  getItemType,
  header,
  footer,
  emptyState,
}: PagedListProps<Item>): ReactNode {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  if (!items?.length) {
    return (
      <ScreenBody onRefresh={query.refetch}>
        {header}
        {items ? emptyState : <QueryFallback query={query} />}
        {footer}
      </ScreenBody>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={({ item }) => <View style={styles.spaced}>{renderItem(item)}</View>}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage?.()}
      // New rows arrive at the top, where they should be seen and not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.spaced}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Spinner />}
          {footer}
        </>
      }
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.sm,
        paddingBottom: bottomInset + SPACING.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACING.md } });
