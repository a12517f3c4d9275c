import type { Page, Paging } from '@lectern/core/contract/fields';
import type { Contract } from '@lectern/core/contract';
import type { Sale, SalesFilter, SalesTotal, SaleStatus } from '@lectern/core/contract/sales';
import { periodOf } from '@lectern/core/rules/periods';
import { and, eq, exists, isNotNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Caller, Context } from '../../platform/context.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import { contains } from '../../platform/database/queries.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { found } from '../../platform/problem.ts';
import { certificates, isValid } from '../certificates/tables.ts';
import { courses } from '../courses/tables.ts';
import {
  enrollments,
  holdsSeat,
  isEnrolled,
  isKeptPayment,
  isOpenPayment,
  payments,
} from '../enrollments/tables.ts';
import { readInstitution } from '../institutions/settings.ts';
import { members } from '../members/tables.ts';
import { isInPeriod } from '../reports/scope.ts';

export type Entry = ResultOf<Contract['sales']['confirm']>;

const recorder = alias(members, 'recorder');
const refunder = alias(members, 'refunder');
const other = alias(enrollments, 'other');

const at = sql`coalesce(${payments.paidAt}, ${enrollments.createdAt})`;
const method = sql<Sale['method']>`coalesce(${payments.method}, 'transfer')`;
const hasCertificate = sql<boolean>`exists (select from ${certificates}
  where ${eq(certificates.enrollmentId, enrollments.id)} and ${isValid})`;
const newestFirst = keyset(at, enrollments.id, 'desc');

function statusAt(now: Date): SQL<SaleStatus> {
  return sql`case
    when ${payments.status} = 'refunded' then 'refunded'
    when ${enrollments.paidWithoutSeat} then 'needsSeat'
    when ${payments.status} = 'succeeded'
      then case when ${isEnrolled} then 'paid' else 'cancelled' end
    when ${holdsSeat(now)} then 'awaiting'
    else 'lapsed' end`;
}

function hasOtherPayment({ db }: Context): SQL<boolean> {
  const sameSeat = and(
    eq(other.memberId, enrollments.memberId),
    eq(other.courseId, enrollments.courseId),
    ne(other.id, enrollments.id),
  );
  const paid = db
    .select({ id: other.id })
    .from(other)
    .innerJoin(payments, eq(payments.enrollmentId, other.id))
    .where(and(sameSeat, isKeptPayment));
  return sql`${exists(paid)}`;
}

/** Enrollments that were paid for, or for which a transfer was promised. Admins see everyone's. */
function selectEntries(context: Context, caller: Caller, which: SQL | undefined) {
  const { db, clock } = context;
  return db
    .select({
      id: enrollments.id,
      memberName: sql<string>`${members.name}`.as('member_name'),
      courseId: enrollments.courseId,
      courseTitle: courses.title,
      status: statusAt(clock.now()).as('sale_status'),
      amountMinor: enrollments.priceMinor,
      currency: enrollments.currency,
      method: method.as('method'),
      isTest: sql<boolean>`coalesce(${payments.isTest}, false)`.as('is_test'),
      reference: enrollments.transferReference,
      receiptNumber: payments.receiptNumber,
      at: sql`${at}`.mapWith(enrollments.createdAt).as('at'),
      recordedByName: sql<string | null>`${recorder.name}`.as('recorded_by_name'),
      refundedAt: payments.refundedAt,
      refundedByName: sql<string | null>`${refunder.name}`.as('refunded_by_name'),
      refundReason: payments.refundReason,
      hasCertificate: hasCertificate.as('has_certificate'),
      hasOtherPayment: hasOtherPayment(context).as('has_other_payment'),
      cursor: newestFirst.cursor.as('cursor'),
    })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .innerJoin(members, eq(members.id, enrollments.memberId))
    .leftJoin(payments, and(eq(payments.enrollmentId, enrollments.id), not(isOpenPayment)))
    .leftJoin(recorder, eq(recorder.id, payments.recordedBy))
    .leftJoin(refunder, eq(refunder.id, payments.refundedBy))
    .where(
      and(
        eq(enrollments.institutionId, caller.institutionId),
        caller.role === 'admin' ? undefined : eq(enrollments.memberId, caller.memberId),
        or(isNotNull(payments.id), isNotNull(enrollments.transferReference)),
        which,
      ),
    );
}

function matches(search: string): SQL | undefined {
  const texts = [members.name, courses.title, enrollments.transferReference];
  return or(
    ...texts.map((text) => contains(text, search)),
    sql`${payments.receiptNumber}::text = ${search}`,
  );
}

async function conditionOf(context: Context, caller: Caller, filter: SalesFilter) {
  const { timeZone } = await readInstitution(context, caller.institutionId);
  return and(
    isInPeriod(periodOf(filter, timeZone), at),
    filter.search ? matches(filter.search) : undefined,
    filter.courseId ? eq(enrollments.courseId, filter.courseId) : undefined,
    filter.status && eq(statusAt(context.clock.now()), filter.status),
    filter.method && eq(method, filter.method),
  );
}

export async function readEntry(context: Context, caller: Caller, id: string): Promise<Entry> {
  return found(await selectEntries(context, caller, eq(enrollments.id, id)));
}

export async function listEntries(
  context: Context,
  caller: Caller,
  { cursor, limit, ...filter }: SalesFilter & Paging,
): Promise<Page<Entry>> {
  const which = and(await conditionOf(context, caller, filter), newestFirst.after(cursor));
  const rows = await selectEntries(context, caller, which)
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit);
}

export async function listAllEntries(
  context: Context,
  caller: Caller,
  filter: SalesFilter,
): Promise<Entry[]> {
  const which = await conditionOf(context, caller, filter);
  return selectEntries(context, caller, which).orderBy(...newestFirst.orderBy);
}

export async function totalEntries(
  context: Context,
  caller: Caller,
  filter: SalesFilter,
): Promise<SalesTotal[]> {
  const which = await conditionOf(context, caller, filter);
  const entries = selectEntries(context, caller, which).as('entries');
  const sumOf = (...statuses: SaleStatus[]) =>
    sql`coalesce(sum(${entries.amountMinor})
      filter (where ${entries.status} in ${statuses}), 0)`.mapWith(Number);
  return context.db
    .select({
      currency: entries.currency,
      isTest: entries.isTest,
      keptMinor: sumOf('paid', 'needsSeat', 'cancelled'),
      refundedMinor: sumOf('refunded'),
      awaitedMinor: sumOf('awaiting'),
    })
    .from(entries)
    .groupBy(sql`${entries.isTest}`, entries.currency)
    .orderBy(sql`${entries.isTest}`, entries.currency);
}
