import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { useIsWide } from '@/ui/use-is-wide';
import { useSortedRows, type Column, type Lead, type Order } from './columns';
import { SortButton, TableHead } from './table-head';
import { TableRow } from './table-row';
import { TableTitle } from './table-title';

const FIRST_ROWS = 8;
const MORE_ROWS = 50;

interface Props<Row> {
  title: string;
  detail?: string;
  /** Beside the title, such as an `ExportButton`. */
  action?: ReactNode;
  rows: readonly Row[];
  lead: Lead<Row>;
  columns: Column<Row>[];
  order?: Order;
  /** How many it shows before "Show more". */
  firstRows?: number;
  onOpen?: (row: Row) => void;
}

/** A sortable table that stands among other content. For people, use `PeopleTable`. */
export function ShortTable<Row>(props: Props<Row>): ReactNode {
  const { title, detail, action, columns, onOpen } = props;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const lead = { weight: 2.5, ...props.lead };
  const sortable = [lead, ...columns];
  const [sorted, sorting] = useSortedRows(props.rows, sortable, props.order);
  const [limit, setLimit] = useState(props.firstRows ?? FIRST_ROWS);
  const rows = sorted.slice(0, limit);

  return (
    <Stack>
      <TableTitle title={title} detail={detail}>
        {action}
        {!isWide && rows.length > 2 && <SortButton columns={sortable} sorting={sorting} />}
      </TableTitle>
      <View>
        {isWide && <TableHead columns={sortable} sorting={sorting} />}
        {rows.map((row, index) => (
          <TableRow
            key={index}
            row={row}
            lead={lead}
            columns={columns}
            isLast={index === rows.length - 1}
            onPress={onOpen && (() => onOpen(row))}
          />
        ))}
      </View>
      {sorted.length > limit && (
        <Button
          variant="link"
          label={t('reports.table.showMore')}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </Stack>
  );
}
