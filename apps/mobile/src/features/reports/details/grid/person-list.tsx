import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gutters, useScrolling } from '@/ui/screen-frame';
import { space } from '@/ui/theme';
import type { GridPerson, Mark, NamedColumn } from './columns';
import { PersonCard } from './person-card';

interface Props<Row> {
  rows: readonly Row[];
  columns: readonly NamedColumn<Row>[];
  lead: NamedColumn<Row> | undefined;
  glanceOf: (row: Row) => Mark[];
  header: ReactNode;
  empty: ReactNode;
  onRefresh: () => unknown;
}

export function PersonList<Row extends GridPerson>(props: Props<Row>): ReactNode {
  const { rows, columns, lead, glanceOf, header, empty, onRefresh } = props;
  // Kept here, since the list recycles its cards.
  const [unfolded, setUnfolded] = useState<Record<string, boolean>>({});
  return (
    <FlashList
      {...useScrolling(onRefresh)}
      data={rows}
      keyExtractor={(row) => row.memberId}
      renderItem={({ item }) => {
        const isOpen = unfolded[item.memberId] ?? false;
        return (
          <Gutters style={styles.row}>
            <PersonCard
              row={item}
              columns={columns}
              lead={lead}
              glance={glanceOf(item)}
              isOpen={isOpen}
              onToggle={() => setUnfolded({ ...unfolded, [item.memberId]: !isOpen })}
            />
          </Gutters>
        );
      }}
      ListHeaderComponent={<Gutters style={styles.header}>{header}</Gutters>}
      ListEmptyComponent={<Gutters>{empty}</Gutters>}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingBottom: space.md },
  row: { paddingBottom: space.md },
});
