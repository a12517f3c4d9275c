import type { Contract } from '@lectern/core/contract';
import type { Page } from '@lectern/core/contract/fields';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { visibleTo } from '../../platform/course-access.ts';
import type { Db } from '../../platform/database/open.ts';
import { keyset, toPage, type Keyset } from '../../platform/database/paging.ts';
import { contains, prepared, type Bindable } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { viewerNow, type ViewerNow } from '../../platform/item-access.ts';
import { enrollments, takesSeat } from '../enrollments/tables.ts';
import { stageFor } from './stage.ts';
import { summaryColumns, type SummaryRow } from './summary.ts';
import { courses } from './tables.ts';

type Filter = InputOf<Contract['courses']['list']>;

/** Null where a filter is not in use, so that one prepared query serves them all. */
type Listing = ViewerNow & {
  status: string | null;
  mode: string | null;
  search: string;
  enrolled: boolean;
  limit: number;
};

type Order = (listing: Bindable<Listing>) => Keyset;

const newestFirst: Order = () => keyset(courses.createdAt, courses.id, 'desc');

const underWayFirst: Order = ({ memberId, now }) => {
  const stageThenAge = sql`array[${stageFor(memberId, now)}, extract(epoch from ${courses.createdAt})]`;
  return keyset(stageThenAge, courses.id, 'desc');
};

function selectCourses(db: Db, listing: Bindable<Listing>, order: Keyset, cursor?: string) {
  const { role, memberId, now, status, mode, search, enrolled } = listing;
  const seats = db
    .select({ id: enrollments.courseId })
    .from(enrollments)
    .where(and(eq(enrollments.memberId, memberId), takesSeat(now)));
  return db
    .select({ ...summaryColumns(listing), cursor: order.cursor })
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
        order.after(cursor),
      ),
    )
    .orderBy(...order.orderBy)
    .limit(listing.limit);
}

/** Each order has a statement of its own, so that the catalogue never works out a stage. */
function pagesIn(order: Order) {
  const findFirst = prepared<Listing>()((db, listing) =>
    selectCourses(db, listing, order(listing)),
  );
  return (db: Db, listing: Listing, cursor?: string) =>
    cursor ? selectCourses(db, listing, order(listing), cursor) : findFirst(db, listing);
}

const findNewest = pagesIn(newestFirst);
const findOwn = pagesIn(underWayFirst);

export async function listCourses(
  context: Context,
  caller: Caller,
  { status, mode, search = '', enrolled = false, cursor, limit }: Filter,
): Promise<Page<SummaryRow>> {
  const filters = { status: status ?? null, mode: mode ?? null, search, enrolled };
  const listing = { ...viewerNow(context, caller), ...filters, limit: limit + 1 };
  const find = enrolled && caller.role === 'participant' ? findOwn : findNewest;
  return toPage(await find(context.db, listing, cursor), limit);
}
