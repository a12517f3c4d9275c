import type { Contract } from '@lectern/core/contract';
import type { Page } from '@lectern/core/contract/fields';
import { isStaff } from '@lectern/core/contract/route';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { visibleTo } from '../../platform/course-access.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import { contains } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { enrollments, takesSeat } from '../enrollments/tables.ts';
import { summaryColumns, type SummaryRow } from './summary.ts';
import { courses } from './tables.ts';

type Filter = InputOf<Contract['courses']['list']>;

const newestFirst = keyset(courses.createdAt, courses.id, 'desc');

function shelf({ db, clock }: Context, caller: Caller, { enrolled }: Filter): SQL | undefined {
  if (isStaff(caller.role)) return undefined;
  if (!enrolled) return eq(courses.status, 'published');
  const seats = db
    .select({ id: enrollments.courseId })
    .from(enrollments)
    .where(and(eq(enrollments.memberId, caller.memberId), takesSeat(clock.now())));
  return inArray(courses.id, seats);
}

export async function listCourses(
  context: Context,
  caller: Caller,
  filter: Filter,
): Promise<Page<SummaryRow>> {
  const { status, mode, search, cursor, limit } = filter;
  const rows = await context.db
    .select({
      ...summaryColumns({ ...caller, now: context.clock.now() }),
      cursor: newestFirst.cursor,
    })
    .from(courses)
    .where(
      and(
        visibleTo(caller),
        shelf(context, caller, filter),
        status && eq(courses.status, status),
        mode && eq(courses.mode, mode),
        search ? contains(courses.title, search) : undefined,
        newestFirst.after(cursor),
      ),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit);
}
