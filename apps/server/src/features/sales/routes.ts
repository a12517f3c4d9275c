import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { confirmTransfer } from '../enrollments/transfers.ts';
import { readInstitution } from '../institutions/settings.ts';
import { sendCsv } from '../reports/csv.ts';
import { sendPrintout } from '../reports/print/send.ts';
import { receiptOf, salesSheet } from './documents.ts';
import { listAllEntries, listEntries, readEntry, totalEntries } from './ledger.ts';
import { refundSale } from './refund.ts';

export const saleHandlers: Handlers<Contract['sales']> = {
  list: (context, { caller, input }) => listEntries(context, caller, input),

  purchases: (context, { caller, input }) => listEntries(context, caller, input),

  totals: async (context, { caller, input }) => ({
    totals: await totalEntries(context, caller, input),
  }),

  async exportCsv(context, { caller, input, response }) {
    const { timeZone } = await readInstitution(context, caller.institutionId);
    await sendCsv(response, salesSheet(await listAllEntries(context, caller, input), timeZone));
  },

  async confirm(context, { caller, params, input, once }) {
    await once((inside) => confirmTransfer(inside, caller, params.id, input.method));
    return readEntry(context, caller, params.id);
  },

  async refund(context, { caller, params, input, once }) {
    await once((inside) => refundSale(inside, caller, params.id, input));
    return readEntry(context, caller, params.id);
  },

  async receipt(context, { caller, params, response }) {
    const entry = await readEntry(context, caller, params.id);
    const { timeZone } = await readInstitution(context, caller.institutionId);
    await sendPrintout(context, caller, receiptOf(entry, timeZone), response);
  },
};
