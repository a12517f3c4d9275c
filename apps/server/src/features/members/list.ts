import type { Contract } from '@lectern/core/contract';
import type { Page } from '@lectern/core/contract/fields';
import { and, eq, getTableColumns, inArray, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { managedBy } from '../../platform/course-access.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import { contains } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { found } from '../../platform/problem.ts';
import { courses } from '../courses/tables.ts';
import { enrollments, isEnrolled } from '../enrollments/tables.ts';
import { members, type MemberRow } from './tables.ts';

const isOnStaff = ne(members.role, 'participant');

function isTaughtBy({ db }: Context, caller: Caller, courseId?: string): SQL {
  const taught = db
    .select({ id: enrollments.memberId })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .where(and(managedBy(caller), isEnrolled, courseId ? eq(courses.id, courseId) : undefined));
  return inArray(members.id, taught);
}

/** The members whom staff may see. */
export function knownTo(context: Context, caller: Caller): SQL | undefined {
  const inInstitution = eq(members.institutionId, caller.institutionId);
  if (caller.role === 'admin') return inInstitution;
  return and(inInstitution, or(isOnStaff, isTaughtBy(context, caller)));
}

export async function listMembers(
  context: Context,
  caller: Caller,
  { group, role, label, courseId, search, cursor, limit }: InputOf<Contract['members']['list']>,
): Promise<Page<MemberRow>> {
  const byName = keyset(sql`lower(${members.name})`, members.id);
  const searched = sql`concat_ws(' ', ${members.name}, ${members.email}, ${members.phone})`;
  const rows = await context.db
    .select({ ...getTableColumns(members), cursor: byName.cursor })
    .from(members)
    .where(
      and(
        knownTo(context, caller),
        isNull(members.deletedAt),
        group === 'staff' ? isOnStaff : undefined,
        group === 'participants' ? eq(members.role, 'participant') : undefined,
        role && eq(members.role, role),
        label ? sql`lower(${members.group}) = lower(${label})` : undefined,
        courseId ? isTaughtBy(context, caller, courseId) : undefined,
        search ? contains(searched, search) : undefined,
        byName.after(cursor),
      ),
    )
    .orderBy(...byName.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit);
}

export async function readKnownMember(
  context: Context,
  caller: Caller,
  memberId: string,
): Promise<MemberRow> {
  const thisMember = and(eq(members.id, memberId), knownTo(context, caller));
  return found(await context.db.select().from(members).where(thisMember));
}

/** Checks no access. */
export async function readMember({ db }: Context, memberId: string): Promise<MemberRow> {
  return found(await db.select().from(members).where(eq(members.id, memberId)));
}
