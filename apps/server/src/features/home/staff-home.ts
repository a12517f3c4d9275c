import type { Contract } from '@lectern/core/contract';
import { and, count, eq, exists, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Caller, Context } from '../../platform/context.ts';
import { managedBy } from '../../platform/course-access.ts';
import { only, scalar } from '../../platform/database/queries.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { logos } from '../assets/tables.ts';
import { courses } from '../courses/tables.ts';
import { enrollments, holdsSeat } from '../enrollments/tables.ts';
import { readPayout } from '../institutions/payout.ts';
import { institutions } from '../institutions/tables.ts';
import { members } from '../members/tables.ts';
import { listUpcoming } from './upcoming.ts';

async function readMilestones({ db }: Context, caller: Caller) {
  const { institutionId, memberId } = caller;
  const any = (table: PgTable, condition: SQL | undefined) =>
    scalar<boolean>(exists(sql`(select from ${table} where ${condition})`));
  return only(
    await db
      .select({
        hasCourses: any(courses, managedBy(caller)),
        logo: any(logos, eq(logos.institutionId, institutionId)),
        course: any(courses, and(managedBy(caller), ne(courses.status, 'draft'))),
        people: any(
          members,
          and(eq(members.institutionId, institutionId), ne(members.id, memberId)),
        ),
      })
      .from(institutions)
      .where(eq(institutions.id, institutionId)),
  );
}

function listPaidWithoutSeat({ db }: Context, { institutionId }: Caller) {
  return db
    .select({ courseId: courses.id, courseTitle: courses.title, count: count() })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .where(and(eq(enrollments.institutionId, institutionId), enrollments.paidWithoutSeat))
    .groupBy(courses.id);
}

function countAwaitedTransfers({ db, clock }: Context, { institutionId }: Caller) {
  const isAwaited = and(holdsSeat(clock.now()), isNotNull(enrollments.transferReference));
  return db.$count(enrollments, and(eq(enrollments.institutionId, institutionId), isAwaited));
}

export async function readStaffHome(
  context: Context,
  caller: Caller,
): Promise<ResultOf<Contract['home']['get']>> {
  const { hasCourses, ...steps } = await readMilestones(context, caller);
  const common = { hasCourses, upcoming: await listUpcoming(context, caller) };
  if (caller.role !== 'admin') {
    return { ...common, gettingStarted: null, paidWithoutSeat: [], transfersToConfirm: 0 };
  }

  const payout = await readPayout(context, caller.institutionId);
  return {
    ...common,
    gettingStarted: { ...steps, payout: payout.ready },
    paidWithoutSeat: await listPaidWithoutSeat(context, caller),
    transfersToConfirm: await countAwaitedTransfers(context, caller),
  };
}
