import { Column, is, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgDialect, type PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Db } from './open.ts';

/** Values, or the placeholders that stand for them while a query is being prepared. */
export type Bindable<Values> = { [Name in keyof Values]: Values[Name] | Placeholder };

let preparedCount = 0;

/**
 * A query that is built and planned once: about half the cost of building it for each request.
 * `build` gets a placeholder for each value that the returned function is later called with.
 */
export function prepared<Values extends object>() {
  return <Rows>(
    build: (
      db: Db,
      values: Record<keyof Values, Placeholder>,
    ) => { prepare(name: string): { execute(values: Record<string, unknown>): Promise<Rows> } },
  ): ((db: Db, values: Values) => Promise<Rows>) => {
    const name = `q${++preparedCount}`;
    const placeholders = new Proxy({} as Record<keyof Values, Placeholder>, {
      get: (_target, key) => sql.placeholder(String(key)),
    });
    const statements = new WeakMap<Db, ReturnType<ReturnType<typeof build>['prepare']>>();
    return (db, values) => {
      const statement = statements.get(db) ?? build(db, placeholders).prepare(name);
      statements.set(db, statement);
      return statement.execute(values as Record<string, unknown>);
    };
  };
}

/**
 * A scalar subquery in a select list. Drizzle drops the table names from columns that stand
 * directly in such a list, which silently breaks a correlated subquery; nesting keeps them.
 */
export function scalar<Value>(query: SQLWrapper): SQL<Value> {
  return sql<Value>`(${query})`;
}

type JsonFields = Record<string, PgColumn | SQL>;
type InJson<Value> = Value extends Date ? string : Value;
type JsonOf<Fields extends JsonFields> = {
  [Name in keyof SelectResultFields<Fields>]: InJson<SelectResultFields<Fields>[Name]>;
};

function jsonObject(fields: JsonFields): SQL {
  const pairs = Object.entries(fields).map(([name, value]) => sql`'${sql.raw(name)}', ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** The one row of `source` (a `from … where …` clause) as an object, or null. */
export function jsonRow<Fields extends JsonFields>(
  fields: Fields,
  source: SQL,
): SQL<JsonOf<Fields> | null> {
  return scalar(sql`select ${jsonObject(fields)} ${source}`);
}

/** The rows of `source` as a list, so that a parent and its children take one query. */
export function jsonRows<Fields extends JsonFields>(
  fields: Fields,
  source: SQL,
  orderBy: SQLWrapper,
): SQL<JsonOf<Fields>[]> {
  return scalar(
    sql`select coalesce(json_agg(${jsonObject(fields)} order by ${orderBy}), '[]') ${source}`,
  );
}

function withDates<Fields extends JsonFields>(fields: Fields, computed: (keyof Fields)[]) {
  const stored = Object.keys(fields).filter((name) => {
    const field = fields[name];
    return is(field, Column) && field.dataType === 'date';
  });
  const instants = [...stored, ...computed];
  return (row: Record<keyof Fields, unknown>) => {
    for (const name of instants) row[name] &&= new Date(row[name] as string);
    return row as SelectResultFields<Fields>;
  };
}

/**
 * Many fields as one value, for hot reads of a wide row: the driver and Drizzle charge by the
 * column. `computedInstants` names the fields that are instants without being columns.
 */
export function packed<Fields extends JsonFields>(
  fields: Fields,
  computedInstants: (keyof Fields)[] = [],
): SQL<SelectResultFields<Fields>> {
  return scalar(jsonObject(fields)).mapWith(withDates(fields, computedInstants));
}

/** As `jsonRow`, with its instants as dates. */
export function packedRow<Fields extends JsonFields>(
  fields: Fields,
  source: SQL,
): SQL<SelectResultFields<Fields> | null> {
  return jsonRow(fields, source).mapWith(withDates(fields, []));
}

/** A list for a prepared query. If PostgreSQL could see its length, it would plan anew each time. */
export function listOf(values: Placeholder, type: 'uuid' | 'json'): SQL {
  const array = sql.raw(`${type}[]`);
  return sql`(select ${values}::${array})::${array}`;
}

/** Case-blind search in which `%` and `_` stay text. */
export function contains(column: SQLWrapper, search: string | Placeholder): SQL {
  return sql`strpos(lower(${column}), lower(${search})) > 0`;
}

/** The row that an insert, or an update of a locked row, gives back. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('A write that cannot miss returned no row.');
  return row;
}

/** Drizzle refuses an update that sets nothing, which an empty PATCH would be. */
export function hasChanges(changes: object): boolean {
  return Object.values(changes).some((value) => value !== undefined);
}

/** An instant from a request, for a column. Null still clears it, and undefined leaves it. */
export function toDate<Absent extends null | undefined>(instant: string | Absent): Date | Absent {
  return typeof instant === 'string' ? new Date(instant) : instant;
}

/** A hand-written statement that can be prepared, for what Drizzle's builders cannot say. */
export function rawQuery<Row extends Record<string, unknown>>(
  db: Db,
  query: SQL,
): { prepare(name: string): { execute(values: Record<string, unknown>): Promise<Row[]> } } {
  return {
    prepare(name) {
      const built = new PgDialect({ casing: 'snake_case' }).sqlToQuery(query);
      const statement = db._.session.prepareQuery(built, undefined, name, false);
      return {
        execute: async (values) => ((await statement.execute(values)) as { rows: Row[] }).rows,
      };
    },
  };
}

/** With our own constants as literals, not parameters, so that a prepared plan can use partial indexes. */
export function isOneOf(column: SQLWrapper, constants: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(constants.map((constant) => `'${constant}'`).join(', '))})`;
}
