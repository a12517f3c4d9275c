import * as z from 'zod';
import { deskMethods, paymentMethods } from './enrollments.ts';
import { id, instant, page, paging, text } from './fields.ts';
import { reportFilter } from './report-parts.ts';
import type { Routes } from './route.ts';

/**
 * `awaiting` and `lapsed` are unpaid transfers. `needsSeat` was paid after the seat was gone, and
 * `cancelled` was paid and then cancelled without a refund.
 */
export const saleStatuses = [
  'awaiting',
  'needsSeat',
  'paid',
  'cancelled',
  'refunded',
  'lapsed',
] as const;
export type SaleStatus = (typeof saleStatuses)[number];

const purchase = z.object({
  /** The enrollment's id. */
  id,
  courseId: id,
  courseTitle: z.string(),
  status: z.enum(saleStatuses),
  amountMinor: z.int(),
  currency: z.string(),
  method: z.enum(paymentMethods),
  isTest: z.boolean(),
  reference: z.string().nullable(),
  receiptNumber: z.int().nullable(),
  /** When it was paid, or else when it was ordered. */
  at: instant,
  refundedAt: instant.nullable(),
});
export type Purchase = z.output<typeof purchase>;

const sale = purchase.extend({
  memberName: z.string(),
  recordedByName: z.string().nullable(),
  refundedByName: z.string().nullable(),
  refundReason: z.string().nullable(),
  hasCertificate: z.boolean(),
  /** The same person has another payment for this course, which is not refunded. */
  hasOtherPayment: z.boolean(),
});
export type Sale = z.output<typeof sale>;

const salesFilter = reportFilter.pick({ courseId: true, from: true, to: true }).extend({
  /** Part of a name, a course's title or a reference, or a whole receipt number. */
  search: text(0, 100).optional(),
  status: z.enum(saleStatuses).optional(),
  method: z.enum(paymentMethods).optional(),
});
export type SalesFilter = z.output<typeof salesFilter>;

const total = z.object({
  currency: z.string(),
  isTest: z.boolean(),
  /** Received and not refunded. */
  keptMinor: z.int(),
  refundedMinor: z.int(),
  awaitedMinor: z.int(),
});
export type SalesTotal = z.output<typeof total>;

export const sales = {
  list: {
    method: 'GET',
    path: '/sales',
    summary: 'List payments, refunds and expected transfers, newest first',
    access: 'admin',
    input: salesFilter.extend(paging.shape),
    output: page(sale),
  },
  totals: {
    method: 'GET',
    path: '/sales/totals',
    summary: 'Total the same list by currency, with test payments apart',
    access: 'admin',
    input: salesFilter,
    output: z.object({ totals: z.array(total) }),
  },
  exportCsv: {
    method: 'GET',
    path: '/sales/csv',
    summary: 'The whole of the same list as CSV',
    access: 'admin',
    input: salesFilter,
    bytes: 'text/csv',
  },
  confirm: {
    method: 'POST',
    path: '/sales/:id/confirmation',
    summary: 'Record that the money for an expected transfer has come, by bank or in cash',
    access: 'admin',
    input: z.object({ method: z.enum(deskMethods) }),
    output: sale,
  },
  refund: {
    method: 'POST',
    path: '/sales/:id/refund',
    summary: 'Record a full refund, which ends access, frees the seat and tells the buyer',
    access: 'admin',
    input: z.object({ reason: text(1, 300), revokeCertificate: z.boolean().default(true) }),
    output: sale,
  },
  receipt: {
    method: 'GET',
    path: '/sales/:id/receipt',
    summary: 'A receipt to print: my own, or any as an admin',
    access: 'member',
    bytes: 'text/html',
  },
  purchases: {
    method: 'GET',
    path: '/purchases',
    summary: 'List my own purchases, newest first',
    access: 'participant',
    input: paging,
    output: page(purchase),
  },
} as const satisfies Routes;
