import type { NewDates } from '@lectern/core/rules/new-run';
import { getTableColumns, is, SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../platform/context.ts';

/** What stands in a copy for the original's ids and dates. Any other, such as a file's id, is kept. */
export interface Replacements {
  ids: Map<string, string>;
  dates: NewDates;
}

/** The columns that a copy does not take from its original. */
export type Changes<Table extends PgTable> = {
  [Name in keyof Table['$inferSelect']]?: Table['$inferSelect'][Name] | SQL;
};

function asJson(map: Map<string | number, unknown>): SQL {
  return sql`${JSON.stringify(Object.fromEntries(map))}::jsonb`;
}

function carried(column: PgColumn, { ids, dates }: Replacements): SQL {
  if (column.getSQLType() === 'uuid') {
    return sql`coalesce((${asJson(ids)} ->> ${column}::text)::uuid, ${column})`;
  }
  if (column.dataType === 'date') {
    const milliseconds = sql`(extract(epoch from ${column}) * 1000)::bigint::text`;
    return sql`coalesce((${asJson(dates)} ->> ${milliseconds})::timestamptz, ${column})`;
  }
  return sql`${column}`;
}

/** Copies rows inside the database in one statement, with every column that the table has. */
export async function copyRows<Table extends PgTable>(
  { db }: Context,
  replacements: Replacements,
  table: Table,
  which: SQL | undefined,
  changes: Changes<Table> = {},
): Promise<void> {
  const given: Record<string, unknown> = changes;
  const values = Object.entries<PgColumn>(getTableColumns(table)).map(([name, column]) => {
    const change = given[name];
    if (change === undefined) return carried(column, replacements);
    return is(change, SQL) ? change : sql.param(change, column);
  });
  await db
    .insert(table)
    .select(sql`select ${sql.join(values, sql`, `)} from ${table} where ${which}`);
}
