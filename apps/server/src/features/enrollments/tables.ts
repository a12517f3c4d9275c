import {
  enrollmentStatuses,
  paymentMethods,
  paymentStatuses,
} from '@lectern/core/contract/enrollments';
import { enrolledStatuses } from '@lectern/core/rules/sales';
import { gt, sql, type Placeholder, type SQL } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns.ts';
import { isOneOf } from '../../platform/database/queries.ts';
import { sameInstitution } from '../../platform/database/tenancy.ts';
import { courses } from '../courses/tables.ts';
import { institutions } from '../institutions/tables.ts';
import { members } from '../members/tables.ts';

export const enrollments = pgTable(
  'enrollments',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    courseId: uuid().notNull(),
    memberId: uuid().notNull(),
    status: text({ enum: enrollmentStatuses }).notNull(),
    priceMinor: integer().notNull(),
    currency: text().notNull(),
    holdExpiresAt: instant(),
    paidWithoutSeat: boolean().notNull().default(false),
    /** Set once the buyer has chosen to pay by transfer. */
    transferReference: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('enrollments_tenant').on(table.institutionId, table.id),
    unique('enrollments_transfer_reference').on(table.institutionId, table.transferReference),
    sameInstitution(table, table.courseId, courses),
    sameInstitution(table, table.memberId, members),
    uniqueIndex('enrollments_one_seat')
      .on(table.courseId, table.memberId)
      .where(sql`${table.status} in ('pending_payment', 'active', 'completed')`),
    index('enrollments_seats').on(table.courseId, table.status, table.holdExpiresAt),
    index('enrollments_member').on(table.memberId, table.courseId),
    index('enrollments_holds')
      .on(table.holdExpiresAt)
      .where(sql`${table.status} = 'pending_payment'`),
    index('enrollments_paid_without_seat')
      .on(table.institutionId)
      .where(sql`${table.paidWithoutSeat}`),
  ],
);
export type EnrollmentRow = typeof enrollments.$inferSelect;

export const isEnrolled = isOneOf(enrollments.status, enrolledStatuses);

export const isPending = sql`${enrollments.status} = 'pending_payment'`;

export function holdsSeat(now: Date | Placeholder): SQL {
  return sql`(${isPending} and ${gt(enrollments.holdExpiresAt, now)})`;
}

/** A lapsed hold frees its seat at once, whenever the job gets round to cancelling it. */
export function takesSeat(now: Date | Placeholder): SQL {
  return sql`(${isEnrolled} or ${holdsSeat(now)})`;
}

export const enrollmentHistory = pgTable(
  'enrollment_history',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    enrollmentId: uuid().notNull(),
    status: text({ enum: enrollmentStatuses }).notNull(),
    /** Null when the gateway or the clock made the change. */
    actorId: uuid(),
    at: instant().notNull(),
  },
  (table) => [
    sameInstitution(table, table.enrollmentId, enrollments),
    sameInstitution(table, table.actorId, members),
    index('enrollment_history_enrollment').on(table.enrollmentId),
  ],
);

/** One per enrollment: a declined payment is tried again, not replaced. */
export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    institutionId: uuid().notNull(),
    enrollmentId: uuid().notNull().unique('payments_enrollment'),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    providerRef: text().notNull().unique('payments_provider_ref'),
    status: text({ enum: paymentStatuses }).notNull(),
    failureReason: text(),
    isTest: boolean().notNull(),
    createdAt: instant().notNull(),
    paidAt: instant(),
    method: text({ enum: paymentMethods }).notNull().default('card'),
    /** The admin who took or confirmed the money; null for the gateway. */
    recordedBy: uuid(),
    /** Null until it is paid, and always for a test payment. */
    receiptNumber: integer(),
    refundedAt: instant(),
    refundedBy: uuid(),
    refundReason: text(),
  },
  (table) => [
    sameInstitution(table, table.enrollmentId, enrollments),
    sameInstitution(table, table.recordedBy, members),
    sameInstitution(table, table.refundedBy, members),
    unique('payments_receipt').on(table.institutionId, table.receiptNumber),
    index('payments_open')
      .on(table.createdAt)
      .where(sql`${table.status} in ('pending', 'failed')`),
  ],
);

/** A row, since a sequence would leave a gap after each rollback. */
export const receiptCounters = pgTable('receipt_counters', {
  institutionId: uuid()
    .primaryKey()
    .references(() => institutions.id),
  lastNumber: integer().notNull(),
});

export const isOpenPayment = sql`${payments.status} in ('pending', 'failed')`;

/** Real money that has come, and has not been refunded. */
export const isKeptPayment = sql`(${payments.status} = 'succeeded' and not ${payments.isTest})`;
