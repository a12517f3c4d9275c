import { promisify } from 'node:util';
import type { Contract } from '@lectern/core/contract';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  type ListEncoding,
} from '@lectern/core/contract/imports';
import express from 'express';
import { getBOMEncoding } from 'whatwg-encoding';
import { inTransaction } from '../../platform/database/transaction.ts';
import type { Handlers } from '../../platform/http/router.ts';
import { Problem } from '../../platform/problem.ts';
import { readInstitution } from '../institutions/settings.ts';
import { ensureListedMembers, loadMatcher } from '../members/listed.ts';
import { detectEncoding } from './encoding.ts';
import { readPeople } from './people.ts';
import { readText } from './read-text.ts';
import { isWorkbook, readWorkbook } from './read-workbook.ts';
import { findTable, type Line } from './table.ts';

const receiveBody = promisify(express.raw({ limit: MAX_IMPORT_BYTES, type: () => true }));

async function readLines(
  bytes: Buffer,
  chosen: ListEncoding | undefined,
  country: string | null,
): Promise<{ lines: Line[]; codePage: string | null }> {
  if (isWorkbook(bytes)) return { lines: await readWorkbook(bytes), codePage: null };
  const encoding = getBOMEncoding(bytes) ?? chosen ?? (await detectEncoding(bytes, country));
  const codePage = encoding.startsWith('UTF-') ? null : encoding;
  return { lines: readText(bytes, encoding), codePage };
}

export const importHandlers: Handlers<Contract['imports']> = {
  async run(context, { caller, input, request, response }) {
    await receiveBody(request, response);
    const bytes: unknown = request.body;
    if (!Buffer.isBuffer(bytes)) throw new Problem('list_empty');
    const { country } = await readInstitution(context, caller.institutionId);
    const { lines, codePage } = await readLines(bytes, input.encoding, country);
    const table = findTable(lines, input.columns);
    if (table.lines.length > MAX_IMPORT_ROWS) throw new Problem('list_too_long');

    const findMatch = await loadMatcher(context, caller);
    const rows = readPeople(table, country).map((row) => ({
      ...row,
      match: row.problem ? null : findMatch(row),
    }));
    const excepted = new Set(input.exceptRows);
    const people = rows.filter(({ row, problem }) => !problem && !excepted.has(row));
    // Safe to repeat by its nature, so no key is needed.
    const places = input.dryRun
      ? []
      : await inTransaction(context, (inner) =>
          ensureListedMembers(inner, caller, people, input.unproved),
        );
    return {
      columns: table.columns,
      codePage,
      rows,
      memberIds: [...new Set(places.map(({ id }) => id))],
      added: places.filter(({ isNew }) => isNew).length,
    };
  },
};
