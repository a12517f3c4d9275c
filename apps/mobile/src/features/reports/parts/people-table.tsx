import { matchesSearch } from '@lectern/core/rules/search';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { EmptyState } from '@/ui/empty-state';
import { Inline, Stack } from '@/ui/layout';
import { Gutters, useScrolling } from '@/ui/screen-frame';
import { SearchInput } from '@/ui/search-input';
import { space } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import { useSortedRows, type Column, type Lead, type Order } from './columns';
import { SortButton, TableHead } from './table-head';
import { TableRow } from './table-row';
import { TableTitle } from './table-title';
import { openProfile } from './open-profile';

interface Person {
  memberId: string;
  name: string;
  group: string | null;
}

interface Props<Row> {
  rows: readonly Row[];
  /** Those after the name. */
  columns: Column<Row>[];
  /** The line under a name, which is searched too. By default the group. */
  detailOf?: (row: Row) => string | null;
  order?: Order;
  /** The rest of the report, which scrolls with the table and stands above it. */
  header?: ReactNode;
  title?: string;
  /** Beside the title, such as an `ExportButton`. */
  action?: ReactNode;
  /** Shown when there are no rows. */
  empty?: ReactNode;
  /** In place of opening the person's profile. */
  onOpen?: (row: Row) => void;
  onRefresh?: () => unknown;
}

/** People, sortable and searchable, at any length. It scrolls itself, so it is a whole body. */
export function PeopleTable<Row extends Person>(props: Props<Row>): ReactNode {
  const { rows, columns, header, title, action, empty, onOpen = openProfile } = props;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const scrolling = useScrolling(props.onRefresh);
  const [search, setSearch] = useState('');
  const lead: Lead<Row> = {
    title: t('reports.table.name'),
    text: (row) => row.name,
    detail: props.detailOf ?? ((row) => row.group),
    weight: 2.2,
  };
  const sortable = [lead, ...columns];
  const [sorted, sorting] = useSortedRows(rows, sortable, props.order);
  const found = sorted.filter((row) =>
    matchesSearch(`${row.name} ${lead.detail?.(row) ?? ''}`, search),
  );

  const controls = rows.length > 0 && (
    <Inline gap="sm" style={isWide && styles.wideSearch}>
      <View style={styles.search}>
        <SearchInput label={t('reports.table.search')} value={search} onChange={setSearch} />
      </View>
      {!isWide && <SortButton columns={sortable} sorting={sorting} />}
    </Inline>
  );

  return (
    <FlashList
      {...scrolling}
      data={found}
      renderItem={({ item, index }) => (
        <Gutters>
          <TableRow
            row={item}
            lead={lead}
            columns={columns}
            isLast={index === found.length - 1}
            leading={<Avatar name={item.name} />}
            onPress={() => onOpen(item)}
          />
        </Gutters>
      )}
      ListHeaderComponent={
        <Gutters>
          {header ? <View style={styles.header}>{header}</View> : null}
          <Stack style={styles.controls}>
            {title ? (
              <TableTitle title={title}>
                {action}
                {isWide && controls}
              </TableTitle>
            ) : null}
            {(!isWide || !title) && controls}
          </Stack>
          {isWide && found.length > 0 && <TableHead columns={sortable} sorting={sorting} />}
        </Gutters>
      }
      ListEmptyComponent={
        <Gutters>
          {rows.length > 0 ? (
            <EmptyState icon="search-outline" title={t('common.noMatches', { query: search })} />
          ) : (
            (empty ?? <NoPeople />)
          )}
        </Gutters>
      }
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function NoPeople(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people-outline"
      title={t('reports.table.nobody')}
      message={t('reports.table.nobodyHint')}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xl, paddingBottom: space.xl },
  controls: { paddingBottom: space.md },
  search: { flex: 1 },
  wideSearch: { width: 280 },
});
