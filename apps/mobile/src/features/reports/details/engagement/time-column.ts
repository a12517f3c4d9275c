import type { Formats } from '@/platform/format';
import type { Column } from '../../parts/columns';

/** Someone with no time at all sorts as the longest ago, since they are who staff look for. */
export function timeColumn<Row>(
  title: string,
  of: (row: Row) => string | null,
  format: Formats,
): Column<Row> {
  return {
    title,
    weight: 1.5,
    text(row) {
      const instant = of(row);
      return instant ? format.dateTime(instant) : format.points(null);
    },
    sortBy: (row) => new Date(of(row) ?? 0).getTime(),
  };
}
