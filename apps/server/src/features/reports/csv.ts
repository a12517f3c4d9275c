import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { contract, type Contract } from '@lectern/core/contract';
import { stringify } from 'csv-stringify/sync';
import type { Response } from 'express';
import type { Context } from '../../platform/context.ts';
import { shapeReply } from '../../platform/http/replies.ts';
import type { Call } from '../../platform/http/router.ts';
import { readInstitution } from '../institutions/settings.ts';
import type { Report } from './reply.ts';
import type { Sheet, SheetName, SheetOptions } from './sheet-parts.ts';
import { sheets } from './sheets.ts';

/** Sending each row by itself would cost more than working the report out. */
const ROWS_PER_WRITE = 500;

function* csvChunks({ header, rows }: Sheet): Generator<string> {
  // The byte-order mark tells Excel that it is UTF-8; `escape_formulas` keeps "=1+1" text.
  const options = { record_delimiter: 'windows', escape_formulas: true, quoted_match: /[\r\n;\t]/ };
  yield stringify([header], { ...options, bom: true });
  for (let start = 0; start < rows.length; start += ROWS_PER_WRITE) {
    yield stringify(rows.slice(start, start + ROWS_PER_WRITE), options);
  }
}

export async function sendCsv(response: Response, sheet: Sheet): Promise<void> {
  // A name given here would overrule the app's, which tells the course and the period.
  response.attachment().type('text/csv; charset=utf-8');
  await pipeline(Readable.from(csvChunks(sheet)), response);
}

/** A report as a table, from the very reply that the screen gets. */
export function sheetFor<Name extends SheetName>(
  name: Name,
  report: Report<Name>,
  options: SheetOptions,
): Sheet {
  const reply = shapeReply(contract.reports[name].output, report);
  return sheets[name](reply as Parameters<(typeof sheets)[Name]>[0], options);
}

type Handler<Name extends SheetName> = (
  context: Context,
  call: Call<Contract['reports'][Name]>,
) => Promise<Report<Name>>;

/** Lets a report's handler also answer `format=csv`. */
export function withCsv<Name extends SheetName>(name: Name, handler: Handler<Name>): Handler<Name> {
  return async (context, call) => {
    const report = await handler(context, call);
    const { caller, input, response } = call as Call<Contract['reports']['assessment']>;
    if (input.format === 'csv') {
      const { timeZone } = await readInstitution(context, caller.institutionId);
      await sendCsv(response, sheetFor(name, report, { ...input, timeZone }));
    }
    return report;
  };
}
