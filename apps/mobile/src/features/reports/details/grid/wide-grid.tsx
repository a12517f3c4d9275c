import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Sorting } from '../../parts/columns';
import { openProfile } from '../../parts/open-profile';
import { Cell, cellStyles, Heading } from './cells';
import type { GridPerson, NamedColumn } from './columns';
import { COLUMN_WIDTH, HEAD_HEIGHT, NAME_WIDTH, ROW_HEIGHT, TITLES_HEIGHT } from './metrics';
import { Panes, Pinned } from './panes';

interface Props<Row> {
  label: string;
  rows: readonly Row[];
  columns: readonly NamedColumn<Row>[];
  totalLabel: string;
  isHeatMap?: boolean;
  sorting: Sorting;
}

const HEAD_ROWS = 2;

/** React Native's types leave out the attributes of a table. */
function rowAt(index: number): object {
  return { role: 'row', 'aria-rowindex': index + 1 };
}

function Head<Row>({ columns, totalLabel, sorting, isHeatMap }: Props<Row>): ReactNode {
  const { t } = useTranslation();
  const name = t('reports.table.name');
  return (
    <View style={styles.head}>
      <View {...rowAt(0)} style={[styles.row, styles.titles]}>
        <Pinned role="columnheader" style={[styles.name, styles.head]}>
          <Heading atStart column={{ name, title: name }} sorting={sorting} />
        </Pinned>
        {columns.map((column) => (
          <View key={column.name} role="columnheader" style={cellStyles.column}>
            <Heading column={column} sorting={sorting} />
          </View>
        ))}
      </View>
      <View {...rowAt(1)} style={[styles.row, styles.totals]}>
        <Pinned role="rowheader" style={[styles.name, styles.head]}>
          <View tabIndex={-1} style={[cellStyles.control, styles.words]}>
            <Text variant="label">{totalLabel}</Text>
          </View>
        </Pinned>
        {columns.map((column) => (
          <Cell
            key={column.name}
            bold
            fills={isHeatMap}
            chevron={Boolean(column.total.onPress)}
            mark={column.total}
            about={`${totalLabel}, ${column.name}`}
          />
        ))}
      </View>
    </View>
  );
}

type RowProps<Row> = Pick<Props<Row>, 'columns' | 'isHeatMap'> & { row: Row; index: number };

function PersonRow<Row extends GridPerson>({
  row,
  index,
  columns,
  isHeatMap,
}: RowProps<Row>): ReactNode {
  return (
    <View {...rowAt(HEAD_ROWS + index)} style={styles.row}>
      <Pinned role="rowheader" style={styles.name}>
        <Touchable
          tabIndex={index === 0 ? 0 : -1}
          onPress={() => openProfile(row)}
          style={[cellStyles.control, styles.words]}
        >
          <Text variant="strong" numberOfLines={row.group ? 1 : 2} maxFontSizeMultiplier={1.2}>
            {row.name}
          </Text>
          {row.group ? (
            <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {row.group}
            </Text>
          ) : null}
        </Touchable>
      </Pinned>
      {columns.map((column) => (
        <Cell
          key={column.name}
          mark={column.markOf(row)}
          about={`${row.name}, ${column.name}`}
          fills={isHeatMap}
          bold={column.isOverall}
        />
      ))}
    </View>
  );
}

// The list asks for every row in its window again each time that it scrolls.
const SteadyRow = memo(PersonRow) as typeof PersonRow;

export function WideGrid<Row extends GridPerson>(props: Props<Row>): ReactNode {
  const { label, rows, columns, isHeatMap } = props;
  const table: object = { role: 'table', 'aria-rowcount': HEAD_ROWS + rows.length };
  return (
    <View {...table} aria-label={label} style={styles.frame}>
      <Panes
        contentWidth={NAME_WIDTH + columns.length * COLUMN_WIDTH}
        order={props.sorting.order}
        data={rows}
        keyExtractor={(row) => row.memberId}
        renderItem={({ item, index }) => (
          <SteadyRow row={item} index={index} columns={columns} isHeatMap={isHeatMap} />
        )}
        getItemLayout={(_rows, index) => ({
          index,
          length: ROW_HEIGHT,
          offset: HEAD_HEIGHT + index * ROW_HEIGHT,
        })}
        ListHeaderComponent={<Head {...props} />}
        stickyHeaderIndices={[0]}
        initialNumToRender={12}
        windowSize={3}
        updateCellsBatchingPeriod={16}
        scrollEventThrottle={16}
        removeClippedSubviews={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  head: { backgroundColor: colors.card },
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  titles: { height: TITLES_HEIGHT, borderBottomColor: colors.track },
  totals: { borderBottomColor: colors.border },
  name: {
    zIndex: 1,
    width: NAME_WIDTH,
    backgroundColor: colors.page,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  words: { justifyContent: 'center', paddingHorizontal: space.lg },
});
