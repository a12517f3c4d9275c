import type { Contract } from '@lectern/core/contract';
import type { Page } from '@lectern/core/contract/fields';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { visibleTo } from '../../platform/course-access.ts';
import type { Db } from '../../platform/database/open.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import { contains, prepared, type Bindable } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { viewerNow, type ViewerNow } from '../../platform/item-access.ts';
import { enrollments, takesSeat } from '../enrollments/tables.ts';
import { summaryColumns, type SummaryRow } from './summary.ts';
import { courses } from './tables.ts';

type Filter = InputOf<Contract['courses']['list']>;

const newestFirst = keyset(courses.createdAt, courses.id, 'desc');

/** Null where a filter is not in use, so that one prepared query serves them all. */
type Listing = ViewerNow & {
  status: string | null;
  mode: string | null;
  search: string;
  enrolled: boolean;
  limit: number;
};

function selectCourses(db: Db, listing: Bindable<Listing>, after?: SQL) {
  const { role, memberId, now, status, mode, search, enrolled } = listing;
  const seats = db
    .select({ id: enrollments.courseId })
    .from(enrollments)
    .where(and(eq(enrollments.memberId, memberId), takesSeat(now)));
  return db
    .select({ ...summaryColumns(listing), cursor: newestFirst.cursor })
    .from(courses)
    .where(
      and(
        visibleTo(listing),
        sql`case when ${role} <> 'participant' then true
          when ${enrolled} then ${inArray(courses.id, seats)}
          else ${courses.status} = 'published' end`,
        sql`${courses.status} = coalesce(${status}, ${courses.status})`,
        sql`${courses.mode} = coalesce(${mode}, ${courses.mode})`,
        contains(courses.title, search),
        after,
      ),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(listing.limit);
}

const findFirstPage = prepared<Listing>()(selectCourses);

export async function listCourses(
  context: Context,
  caller: Caller,
  { status, mode, search = '', enrolled = false, cursor, limit }: Filter,
): Promise<Page<SummaryRow>> {
  const filters = { status: status ?? null, mode: mode ?? null, search, enrolled };
  const listing = { ...viewerNow(context, caller), ...filters, limit: limit + 1 };
  const rows = cursor
    ? await selectCourses(context.db, listing, newestFirst.after(cursor))
    : await findFirstPage(context.db, listing);
  return toPage(rows, limit);
}
