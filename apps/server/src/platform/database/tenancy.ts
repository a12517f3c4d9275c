import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { foreignKey, type ForeignKeyBuilder, type PgColumn } from 'drizzle-orm/pg-core';

/** A foreign key that carries the institution, so that a row cannot point into another one. */
export function sameInstitution(
  table: { institutionId: PgColumn },
  column: PgColumn,
  target: { institutionId: PgColumn; id: PgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    // Drizzle's own names run past PostgreSQL's 63 characters.
    name: `${getTableName(column.table)}_${toSnakeCase(column.name)}_fk`,
    columns: [table.institutionId, column],
    foreignColumns: [target.institutionId, target.id],
  });
}
