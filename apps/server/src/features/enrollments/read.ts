import type { Contract } from '@lectern/core/contract';
import type { Page, Paging } from '@lectern/core/contract/fields';
import { and, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { assertManagesCourse, managedBy } from '../../platform/course-access.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { found } from '../../platform/problem.ts';
import { courses } from '../courses/tables.ts';
import { institutions } from '../institutions/tables.ts';
import { members } from '../members/tables.ts';
import { enrollments, isPending, payments, takesSeat } from './tables.ts';

type EnrollmentView = ResultOf<Contract['enrollments']['get']>;

const byName = keyset(sql`lower(${members.name})`, enrollments.id);

function selectEnrollments({ db }: Context) {
  return db
    .select({
      ...getTableColumns(enrollments),
      memberName: members.name,
      paymentId: payments.id,
      payment: payments,
      paymentInstructions: sql<
        string | null
      >`case when ${isPending} then ${institutions.paymentInstructions} end`,
      cursor: byName.cursor,
    })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .innerJoin(members, eq(members.id, enrollments.memberId))
    .innerJoin(institutions, eq(institutions.id, enrollments.institutionId))
    .leftJoin(payments, eq(payments.enrollmentId, enrollments.id));
}

/** Sales are for admins, and for the person who pays. */
function asSeenBy<View extends EnrollmentView>(caller: Caller, view: View): View {
  if (caller.role === 'admin' || view.memberId === caller.memberId) return view;
  return { ...view, payment: null, paymentId: null, transferReference: null };
}

export function ownEnrollment(caller: Caller, id: string): SQL | undefined {
  return and(eq(enrollments.id, id), eq(enrollments.memberId, caller.memberId));
}

/** Any enrollment of the caller's institution, for an admin's routes. */
export function enrollmentAt({ institutionId }: Caller, id: string): SQL | undefined {
  return and(eq(enrollments.id, id), eq(enrollments.institutionId, institutionId));
}

export async function readEnrollment(
  context: Context,
  caller: Caller,
  id: string,
): Promise<EnrollmentView> {
  const readable = or(ownEnrollment(caller, id), and(eq(enrollments.id, id), managedBy(caller)));
  return asSeenBy(caller, found(await selectEnrollments(context).where(readable)));
}

export async function listEnrollments(
  context: Context,
  caller: Caller,
  courseId: string,
  { cursor, limit }: Paging,
): Promise<Page<EnrollmentView>> {
  await assertManagesCourse(context, caller, courseId);
  const awaitsDecision = caller.role === 'admin' ? enrollments.paidWithoutSeat : undefined;
  const listed = or(takesSeat(context.clock.now()), awaitsDecision);
  const rows = await selectEnrollments(context)
    .where(and(eq(enrollments.courseId, courseId), listed, byName.after(cursor)))
    .orderBy(...byName.orderBy)
    .limit(limit + 1);
  return toPage(
    rows.map((row) => asSeenBy(caller, row)),
    limit,
  );
}
