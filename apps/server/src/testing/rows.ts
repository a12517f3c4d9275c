import { sql } from 'drizzle-orm';
import type { Db } from '../platform/database/open.ts';

/** An aggregate over every table's rows, as the JSON text `entry`, by table. */
async function overAllRows(
  db: Db,
  aggregate: string,
  containing: string,
): Promise<Record<string, string>> {
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const perTable = tables.rows.map(
    ({
      name,
    }) => sql`select ${name}::text as name, coalesce(${sql.raw(aggregate)}::text, '') as value
      from (select row_to_json(t)::text as entry from ${sql.identifier(name)} t) entries
      where strpos(entry, ${containing}) > 0`,
  );
  const { rows } = await db.execute<{ name: string; value: string }>(
    sql.join(perTable, sql` union all `),
  );
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** A number per table that changes when a row does. Given an id, only rows that hold it count. */
export async function fingerprintRows(db: Db, containing = ''): Promise<Record<string, string>> {
  // Reads and refusals are meant to count toward rate limits.
  const { rate_limits, ...tables } = await overAllRows(db, 'sum(hashtext(entry))', containing);
  return tables;
}

/** Everything that is stored, as one text. Given an id, only the rows that hold it. */
export async function dumpRows(db: Db, containing = ''): Promise<string> {
  return Object.values(await overAllRows(db, `string_agg(entry, ' ')`, containing)).join(' ');
}
