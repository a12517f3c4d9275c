import type { IconName } from '@/ui/icon';

export interface GridPerson {
  memberId: string;
  name: string;
  group: string | null;
}

/** What a cell shows. Colour never carries a meaning alone: there is always an icon or text. */
export interface Mark {
  text?: string;
  icon?: IconName;
  paint?: { text: string; ground: string };
  /** The value in words. */
  spoken: string;
  onPress?: () => void;
}

export interface GridColumn<Row> {
  title: string;
  detail?: string;
  /** A figure over the row's other cells. On a phone it shows before they are unfolded. */
  isOverall?: boolean;
  markOf: (row: Row) => Mark;
  /** What the column sorts by. Null comes last in either direction. */
  rankOf: (row: Row) => number | null;
  /** The whole group's figure, under the heading. */
  total: Mark;
}

/** A column, with a name that tells it from the others. */
export type NamedColumn<Row> = GridColumn<Row> & { name: string };

export function named<Row>(columns: readonly GridColumn<Row>[]): NamedColumn<Row>[] {
  const seen = new Map<string, number>();
  return columns.map((column) => {
    const name = [column.title, column.detail].filter(Boolean).join(', ');
    const count = (seen.get(name) ?? 0) + 1;
    seen.set(name, count);
    return { ...column, name: count === 1 ? name : `${name} (${count})` };
  });
}
