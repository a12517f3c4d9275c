import { promisify } from 'node:util';
import type { Contract } from '@lectern/core/contract';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@lectern/core/contract/imports';
import express from 'express';
import { inTransaction } from '../../platform/database/transaction.ts';
import type { Handlers } from '../../platform/http/router.ts';
import { Problem } from '../../platform/problem.ts';
import { readInstitution } from '../institutions/settings.ts';
import { ensureListedMembers } from '../members/listed.ts';
import { readPeople } from './people.ts';
import { readText } from './read-text.ts';
import { isWorkbook, readWorkbook } from './read-workbook.ts';
import { findTable } from './table.ts';

const receiveBody = promisify(express.raw({ limit: MAX_IMPORT_BYTES, type: () => true }));

export const importHandlers: Handlers<Contract['imports']> = {
  async run(context, { caller, input, request, response }) {
    await receiveBody(request, response);
    const bytes: unknown = request.body;
    if (!Buffer.isBuffer(bytes)) throw new Problem('list_empty');
    const lines = isWorkbook(bytes) ? await readWorkbook(bytes) : readText(bytes, input.encoding);
    const table = findTable(lines, input.columns);
    if (table.lines.length > MAX_IMPORT_ROWS) throw new Problem('list_too_long');

    const { country } = await readInstitution(context, caller.institutionId);
    const rows = readPeople(table, country);
    const people = rows.filter(({ problem }) => !problem);
    // Safe to repeat by its nature, so no key is needed.
    const members = input.dryRun
      ? []
      : await inTransaction(context, (inner) => ensureListedMembers(inner, caller, people));
    return {
      columns: table.columns,
      rows,
      memberIds: [...new Set(members.map(({ id }) => id))],
      added: members.filter(({ isNew }) => isNew).length,
    };
  },
};
