import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import pg from 'pg';
import type { Table } from './catalog.ts';
import type { Manifest } from './manifest.ts';

const BATCH_LENGTH = 1024 ** 2;

/** Whole lines, joined into JSON lists. */
async function* batchesOf(text: AsyncIterable<string>): AsyncIterable<string> {
  const toList = (lines: string) => `[${lines.trimEnd().replaceAll('\n', ',')}]`;
  let pending = '';
  for await (const chunk of text) {
    pending += chunk;
    if (pending.length < BATCH_LENGTH) continue;
    const end = pending.lastIndexOf('\n') + 1;
    yield toList(pending.slice(0, end));
    pending = pending.slice(end);
  }
  yield toList(pending);
}

/** Names and types in the statement come from the database, never from the backup. */
function insertStatement(table: Table, savedColumns: string[]): string {
  const names = table.columns.map(({ name }) => pg.escapeIdentifier(name));
  const values = table.columns.map(({ name, type }) => {
    const position = savedColumns.indexOf(name);
    if (position < 0) throw new Error(`the backup lacks the column ${table.name}.${name}`);
    return `(line ->> ${position})::${type}`;
  });
  return `
    insert into ${pg.escapeIdentifier(table.name)} (${names.join()}) overriding system value
    select ${values.join()} from jsonb_array_elements($1) as line`;
}

export async function loadTable(
  client: pg.ClientBase,
  table: Table,
  saved: Manifest['tables'][number],
  compressed: Readable,
): Promise<void> {
  const insert = insertStatement(table, saved.columns);
  let loaded = 0;
  await pipeline(compressed, createGunzip().setEncoding('utf8'), async (text) => {
    for await (const batch of batchesOf(text)) {
      loaded += (await client.query(insert, [batch])).rowCount ?? 0;
    }
  });
  if (loaded !== saved.rows) {
    throw new Error(`${table.name} has ${loaded} rows, and should have ${saved.rows}`);
  }
}
