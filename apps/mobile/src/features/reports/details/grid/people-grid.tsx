import { matchesSearch } from '@lectern/core/rules/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/ui/empty-state';
import { Inline, Stack } from '@/ui/layout';
import { Gutters } from '@/ui/screen-frame';
import { SearchInput } from '@/ui/search-input';
import { space } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import { ChartCard } from '../../parts/chart-card';
import { useSortedRows, type Column } from '../../parts/columns';
import type { Explanation } from '../../parts/how-button';
import { SortButton } from '../../parts/table-head';
import { InlineHow } from '../inline-how';
import { named, type GridColumn, type GridPerson, type Mark } from './columns';
import { Legend } from './legend';
import { PersonList } from './person-list';
import { WideGrid } from './wide-grid';

interface Props<Row> {
  /** What a screen reader calls it. */
  label: string;
  rows: readonly Row[];
  columns: readonly GridColumn<Row>[];
  /** Heads the row of the columns' totals. */
  totalLabel: string;
  /** A chart stands in for that row on a phone, above the list. */
  totalsTitle: string;
  totalsChart: ReactNode;
  /** The export of those totals, where they have one of their own. */
  totalsExport?: ReactNode;
  /** What stands out in a row. A phone shows it before the row is unfolded. */
  glanceOf: (row: Row) => Mark[];
  legend: readonly Mark[];
  how: Explanation[];
  isHeatMap?: boolean;
  onRefresh: () => unknown;
}

/** People by columns: a grid on a wide window, and on a phone a list of people who unfold. */
export function PeopleGrid<Row extends GridPerson>(props: Props<Row>): ReactNode {
  const { label, rows, legend, how, isHeatMap } = props;
  const { totalLabel, totalsTitle, totalsChart, totalsExport } = props;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [search, setSearch] = useState('');
  const columns = named(props.columns);
  const byName: Column<Row> = { title: t('reports.table.name'), text: (row) => row.name };
  const sortable = [
    byName,
    ...columns.map(({ name, markOf, rankOf }) => ({
      title: name,
      text: (row: Row) => markOf(row).spoken,
      sortBy: rankOf,
    })),
  ];
  const [sorted, sorting] = useSortedRows(rows, sortable, { by: byName.title });
  const found = sorted.filter(({ name, group }) => matchesSearch(`${name} ${group ?? ''}`, search));

  const searchBox = (
    <SearchInput label={t('reports.table.search')} value={search} onChange={setSearch} />
  );
  const nobody =
    rows.length > 0 ? (
      <EmptyState icon="search-outline" title={t('common.noMatches', { query: search })} />
    ) : (
      <EmptyState
        icon="people-outline"
        title={t('reports.table.nobody')}
        message={t('reportDetails.grid.nobodyHint')}
      />
    );

  if (isWide) {
    return (
      <Gutters style={styles.page}>
        <Inline gap="lg">
          <View style={styles.search}>{searchBox}</View>
          <Stack grow>
            <Legend marks={legend} />
          </Stack>
          {totalsExport}
          <InlineHow label={label} how={how} />
        </Inline>
        {found.length === 0 ? (
          nobody
        ) : (
          <WideGrid rows={found} {...{ label, columns, totalLabel, isHeatMap, sorting }} />
        )}
      </Gutters>
    );
  }

  const sortedBy = columns.find(({ name }) => name === sorting.order?.by);
  return (
    <PersonList
      rows={found}
      columns={columns.filter(({ isOverall }) => !isOverall)}
      lead={sortedBy ?? columns.find(({ isOverall }) => isOverall)}
      glanceOf={props.glanceOf}
      empty={nobody}
      onRefresh={props.onRefresh}
      header={
        <>
          <ChartCard title={totalsTitle} how={how}>
            {totalsChart}
            {totalsExport}
          </ChartCard>
          <Inline gap="sm">
            <Stack grow>{searchBox}</Stack>
            <SortButton columns={sortable} sorting={sorting} />
          </Inline>
          {isHeatMap && <Legend marks={legend} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.md, paddingTop: space.xs, paddingBottom: space.xl },
  search: { width: 220 },
});
