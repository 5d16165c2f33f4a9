import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { PagedQuery } from '@/state/usePagedQuery';
import { GUTTER } from '@/theme/metrics';

import { ListCell } from './ListCell';
import { CONTENT_COLUMN_CLASS, useBottomInset } from './ScreenFrame';
import { QueryView } from '../states/QueryView';

type Props<Item> = {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must not hold state. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactNode;
  /** Scrolls with the rows, and stays mounted in every state. */
  header?: ReactNode;
  emptyState: ReactNode;
  /** Extra space below the last row, for a floating button. */
  bottomClearance?: number;
};

/** A virtualized list that loads the next page near its end. Render it inside a `ScreenFrame`. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  header,
  emptyState,
  bottomClearance = 0,
}: Props<Item>): ReactNode {
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const items = query.data ?? [];

  function loadNextPage(): void {
    // The promise never rejects: a failure becomes the error state of `query`.
    if (query.hasNextPage && query.isSuccess && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      CellRendererComponent={ListCell}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View className={`pb-2.5 ${CONTENT_COLUMN_CLASS}`}>
          {renderItem(item, items[index - 1])}
        </View>
      )}
      ListHeaderComponent={<View className={`gap-3 pb-2.5 ${CONTENT_COLUMN_CLASS}`}>{header}</View>}
      ListFooterComponent={
        <View
          className={CONTENT_COLUMN_CLASS}
          style={{ paddingBottom: bottomInset + bottomClearance + GUTTER }}
        >
          <QueryView query={query}>{({ length }) => length === 0 && emptyState}</QueryView>
        </View>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      // The default keeps the first visible row in place, which hides a new row above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
