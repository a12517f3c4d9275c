import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LoadingState } from './loading-state';
import { Gutters, ScreenFrame, useScrolling, type ScreenFrameProps } from './screen-frame';
import { space } from './theme';

type Props<Item> = ScreenFrameProps & {
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  /** Rows are recycled, so state inside one does not belong to its item. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Scrolls with the list, above its first row. */
  listHeader?: ReactNode;
  /** Shown while there are no items: the loading, error or empty state. */
  empty?: ReactNode;
  onEndReached?: () => void;
  loadingMore?: boolean;
  onRefresh?: () => unknown;
};

/** A `Screen` whose body is a list of any length. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  listHeader,
  empty,
  onEndReached,
  loadingMore,
  onRefresh,
  ...frame
}: Props<Item>): ReactNode {
  const scrolling = useScrolling(onRefresh);
  const { width } = frame;
  return (
    <ScreenFrame {...frame}>
      <FlashList
        {...scrolling}
        data={items ?? []}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <Gutters width={width} style={styles.row}>
            {renderItem(item, index)}
          </Gutters>
        )}
        ListHeaderComponent={
          listHeader ? (
            <Gutters width={width} style={styles.header}>
              {listHeader}
            </Gutters>
          ) : null
        }
        ListEmptyComponent={<Gutters width={width}>{empty}</Gutters>}
        ListFooterComponent={loadingMore ? <LoadingState /> : null}
        onEndReached={onEndReached}
        onEndReachedThreshold={0.5}
        // Otherwise a row added at the top arrives out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingBottom: space.lg },
  row: { paddingBottom: space.md },
});
