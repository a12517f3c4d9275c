import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingState } from './loading-state';
import { Gutters, ScreenFrame, useScrolling, type ScreenFrameProps } from './screen-frame';
import { space } from './theme';

type Props<Item> = ScreenFrameProps & {
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  /** Rows are recycled, so state inside one does not belong to its item. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** How many items stand side by side. */
  columns?: number;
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
  columns = 1,
  listHeader,
  empty,
  onEndReached,
  loadingMore,
  onRefresh,
  ...frame
}: Props<Item>): ReactNode {
  const scrolling = useScrolling(onRefresh);
  const { width } = frame;
  // FlashList's own columns would not keep between the gutters.
  const rowLeaders = items?.filter((_, index) => index % columns === 0) ?? [];

  function renderAt(index: number): ReactNode {
    const item = items?.[index];
    return item !== undefined && renderItem(item, index);
  }

  return (
    <ScreenFrame {...frame}>
      <FlashList
        {...scrolling}
        data={rowLeaders}
        extraData={items}
        keyExtractor={keyOf}
        renderItem={({ index: row }) => (
          <Gutters width={width} style={styles.row}>
            {Array.from({ length: columns }, (_, column) => (
              <View key={column} style={styles.cell}>
                {renderAt(row * columns + column)}
              </View>
            ))}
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
  row: { flexDirection: 'row', gap: space.md, paddingBottom: space.md },
  cell: { flex: 1 },
});
