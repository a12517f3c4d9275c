import type { Page } from '@lectern/core/contract/fields';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const ID_LENGTH = 36;

export interface Keyset {
  /** Select this as `cursor`; `toPage` reads it. */
  cursor: SQL<string>;
  after(cursor: string | undefined): SQL | undefined;
  orderBy: SQL[];
}

/** Paging by the last row's sort value and id, which costs the same on any page. */
export function keyset(
  sortBy: SQLWrapper,
  id: SQLWrapper,
  direction: 'asc' | 'desc' = 'asc',
): Keyset {
  const order = direction === 'asc' ? asc : desc;
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    cursor: sql<string>`(${sql`${id}::text || ${sortBy}::text`})`,
    after(cursor) {
      if (cursor === undefined) return undefined;
      const last = Buffer.from(cursor, 'base64url').toString();
      return sql`(${sortBy}, ${id}) ${beyond} (${last.slice(ID_LENGTH)}, ${last.slice(0, ID_LENGTH)})`;
    },
    orderBy: [order(sortBy), order(id)],
  };
}

/** `rows` come from a query for `limit + 1`; the extra one says that there is a next page. */
export function toPage<Row extends { cursor: string }>(rows: Row[], limit: number): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(last.cursor).toString('base64url') : null };
}
