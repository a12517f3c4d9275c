import { useState, type ReactNode } from 'react';
import { formatPercent } from '@/platform/format';
import { i18n } from '@/platform/i18n';

type SortValue = number | string | null;

/** One column of a table on a wide window, and one fact on a phone's card. */
export interface Column<Row> {
  /** Tells the columns apart. */
  title: string;
  text: (row: Row) => string;
  /** What it sorts by, if not its text. Null comes last either way. */
  sortBy?: (row: Row) => SortValue;
  /** Drawn in place of the text. On a card it stands beside the name. */
  badge?: (row: Row) => ReactNode;
  /** Its share of the width, 1 by default. */
  weight?: number;
  /** Left off a phone's card, which has room for three or four facts. */
  wideOnly?: boolean;
}

/** The first column, which says what a row is. */
export interface Lead<Row> extends Column<Row> {
  detail?: (row: Row) => string | null | undefined;
}

export function percentColumn<Row>(title: string, of: (row: Row) => number | null): Column<Row> {
  return { title, text: (row) => formatPercent(of(row)), sortBy: of };
}

export function countColumn<Row>(title: string, of: (row: Row) => number): Column<Row> {
  return { title, text: (row) => of(row).toLocaleString(i18n.language), sortBy: of };
}

export interface Order {
  /** A column's title. */
  by: string;
  descending?: boolean;
}

export interface Sorting {
  order: Order | undefined;
  /** Sorts by a column, or the other way round if it is sorted by it already. */
  toggle: (title: string) => void;
}

function sortRows<Row>(rows: readonly Row[], column: Column<Row>, descending = false): Row[] {
  const collator = new Intl.Collator(i18n.language);
  const valueOf = column.sortBy ?? column.text;
  const compare = (one: SortValue, other: SortValue): number => {
    if (one === null || other === null) return Number(one === null) - Number(other === null);
    const rising =
      typeof one === 'number' ? one - Number(other) : collator.compare(one, String(other));
    return descending ? -rising : rising;
  };
  return [...rows].sort((one, other) => compare(valueOf(one), valueOf(other)));
}

/** Without an order, rows stay as they were given. */
export function useSortedRows<Row>(
  rows: readonly Row[],
  columns: Column<Row>[],
  initial?: Order,
): [readonly Row[], Sorting] {
  const [order, setOrder] = useState(initial);
  const column = columns.find(({ title }) => title === order?.by);
  const toggle = (by: string): void =>
    setOrder({ by, descending: by === order?.by && !order.descending });
  return [column ? sortRows(rows, column, order?.descending) : rows, { order, toggle }];
}
