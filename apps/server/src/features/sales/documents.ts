import { sales } from '@lectern/core/contract/sales';
import { formatMoney, priceText } from '@lectern/core/rules/money';
import { toWallClock } from '@lectern/core/rules/time';
import { Problem } from '../../platform/problem.ts';
import { figureRow, tableSection, type Printout } from '../reports/print/page.ts';
import { dayText } from '../reports/print/printouts.ts';
import { sheetOf, when, type Sheet } from '../reports/sheet-parts.ts';
import type { Entry } from './ledger.ts';

const METHODS = { transfer: 'Bank transfer', cash: 'Cash', card: 'Card' };

const STATUSES = {
  awaiting: 'Awaiting transfer',
  needsSeat: 'Paid, no seat',
  paid: 'Paid',
  cancelled: 'Cancelled, not refunded',
  refunded: 'Refunded',
  lapsed: 'Not paid',
};

export function salesSheet(entries: Entry[], timeZone: string): Sheet {
  const rows = entries.map((entry) => sales.confirm.output.parse(entry));
  return sheetOf(rows, [
    ['Date', (sale) => when(sale.at, timeZone)],
    ['Receipt', (sale) => sale.receiptNumber],
    ['Name', (sale) => sale.memberName],
    ['Course', (sale) => sale.courseTitle],
    ['Status', (sale) => STATUSES[sale.status]],
    ['Amount', (sale) => priceText(sale.amountMinor, sale.currency)],
    ['Currency', (sale) => sale.currency],
    ['Method', (sale) => METHODS[sale.method]],
    ['Test', (sale) => (sale.isTest ? 'yes' : 'no')],
    ['Reference', (sale) => sale.reference],
    ['Recorded by', (sale) => sale.recordedByName],
    ['Refunded', (sale) => when(sale.refundedAt, timeZone)],
    ['Refunded by', (sale) => sale.refundedByName],
    ['Reason', (sale) => sale.refundReason],
  ]);
}

export function receiptOf(entry: Entry, timeZone: string): Printout {
  if (entry.status === 'awaiting' || entry.status === 'lapsed') throw new Problem('not_paid');
  const dayOf = (instant: Date | string) => dayText(toWallClock(instant, timeZone).day);
  const amount = formatMoney(entry.amountMinor, entry.currency, 'en-GB');
  const figures = {
    [`Paid in ${entry.currency}`]: amount,
    'Paid on': dayOf(entry.at),
    ...(entry.refundedAt && { 'Refunded in full on': dayOf(entry.refundedAt) }),
  };
  const details = sheetOf(
    [entry],
    [
      ['Course', (sale) => sale.courseTitle],
      ['Method', (sale) => METHODS[sale.method]],
      ['Reference', (sale) => sale.reference],
      ['Recorded by', (sale) => sale.recordedByName],
      ['Amount', () => amount],
    ],
  );
  return {
    kind: 'receipt',
    title: entry.isTest ? 'Test receipt: no money moved' : `Receipt ${entry.receiptNumber}`,
    subtitle: `Received from ${entry.memberName}`,
    sections: [figureRow(figures), tableSection('For', details)],
  };
}
