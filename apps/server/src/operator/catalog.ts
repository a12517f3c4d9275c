import type pg from 'pg';

// Tables are found in the database and not in the code, which may be of a later version.

/** Not those of extensions. */
const OUR_TABLES = `(
  select oid, relname from pg_class
  where relnamespace = 'public'::regnamespace and relkind = 'r'
    and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')) as ours`;

export interface Table {
  name: string;
  /** Without generated columns, which the database works out again. */
  columns: { name: string; type: string }[];
}

export async function listTables(client: pg.ClientBase): Promise<Table[]> {
  const { rows } = await client.query<Table>(`
    select relname as name,
      json_agg(
        json_build_object('name', attname, 'type', format_type(atttypid, atttypmod))
        order by attnum
      ) as columns
    from ${OUR_TABLES} join pg_attribute on attrelid = ours.oid
    where attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows;
}

/** Those that have given out a number. */
export async function listSequences(
  client: pg.ClientBase,
): Promise<{ name: string; lastValue: string }[]> {
  const { rows } = await client.query(`
    select sequencename as name, last_value::text as "lastValue" from pg_sequences
    where schemaname = 'public' and last_value is not null order by sequencename`);
  return rows;
}

/** How to drop and to add each index and key. Foreign keys come last, as they need the others. */
export async function listKeysAndIndexes(
  client: pg.ClientBase,
): Promise<{ drop: string; add: string }[]> {
  const { rows } = await client.query(`
    select contype = 'f' as is_foreign, oid,
      format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s',
        conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint
    where contype in ('p', 'u', 'f') and conrelid in (select oid from ${OUR_TABLES})
    union all
    select false, indexrelid,
      format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
    from pg_index
    where indrelid in (select oid from ${OUR_TABLES}) and not exists (
      select from pg_constraint where conindid = indexrelid and contype <> 'f')
    order by is_foreign, oid`);
  return rows;
}
