import type { ReportFilter } from '@lectern/core/contract/report-parts';
import type { Period } from '@lectern/core/rules/periods';
import { isEnrolled as isStanding } from '@lectern/core/rules/sales';
import { and, desc, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { courses } from '../courses/tables.ts';
import { enrollments, isEnrolled, payments } from '../enrollments/tables.ts';
import { members } from '../members/tables.ts';
import type { Report } from './reply.ts';
import { isAnyOf, isInGroup, isInPeriod, type Scope } from './scope.ts';

export type Sale = Report<'enrollments'>['rows'][number] & { enrolledAt: Date };

/**
 * Enrollments that stand, and money that was kept, dated by the payment where there is one.
 * A refunded sale drops out of both. Only admins are given the amounts.
 */
export async function listSales({ db }: Context, scope: Scope, period: Period): Promise<Sale[]> {
  const enrolledAt = sql`coalesce(${payments.paidAt}, ${enrollments.createdAt})`;
  const isAdmin = scope.caller.role === 'admin';
  const rows = await db
    .select({
      id: enrollments.id,
      courseId: courses.id,
      courseTitle: courses.title,
      memberId: members.id,
      name: members.name,
      group: members.group,
      status: enrollments.status,
      enrolledAt: enrolledAt.mapWith(enrollments.createdAt),
      payment: {
        amountMinor: payments.amountMinor,
        currency: payments.currency,
        isTest: payments.isTest,
      },
    })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .innerJoin(members, eq(members.id, enrollments.memberId))
    .leftJoin(
      payments,
      and(eq(payments.enrollmentId, enrollments.id), eq(payments.status, 'succeeded')),
    )
    .where(
      and(
        isAnyOf(enrollments.courseId, scope.courses),
        or(isEnrolled, isAdmin ? sql`${payments.id} is not null` : undefined),
        isInGroup(scope),
        isInPeriod(period, enrolledAt),
      ),
    )
    .orderBy(desc(enrolledAt), enrollments.id);
  return isAdmin ? rows : rows.map((row) => ({ ...row, payment: null }));
}

export async function reportEnrollments(
  context: Context,
  scope: Scope,
  { currency, isTest = false }: ReportFilter & { currency?: string; isTest?: boolean } = {},
): Promise<Report<'enrollments'>> {
  const sales = await listSales(context, scope, scope.period);
  const isPaidSo = ({ payment }: Sale) =>
    payment?.isTest === isTest && payment.currency === currency;
  return { rows: sales.filter(currency ? isPaidSo : isStanding) };
}
