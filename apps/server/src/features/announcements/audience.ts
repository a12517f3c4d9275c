import type { Contract } from '@lectern/core/contract';
import type { Audience } from '@lectern/core/contract/announcements';
import { channels } from '@lectern/core/contract/messages';
import { and, eq, inArray, type SQLWrapper } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { assertManagesCourse } from '../../platform/course-access.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { Problem } from '../../platform/problem.ts';
import { enrollments, isEnrolled } from '../enrollments/tables.ts';
import { knownTo } from '../members/list.ts';
import { members } from '../members/tables.ts';
import { readAllowance } from '../messages/cap.ts';
import { measureReach } from '../messages/reach.ts';

export async function assertMayAddress(
  context: Context,
  caller: Caller,
  { courseId, memberIds }: Audience,
): Promise<void> {
  if (courseId) await assertManagesCourse(context, caller, courseId);
  if (memberIds) {
    const named = and(inArray(members.id, memberIds), knownTo(context, caller));
    const known = await context.db.$count(members, named);
    if (known < new Set(memberIds).size) throw new Problem('not_found');
  }
  if (!courseId && !memberIds && caller.role !== 'admin') {
    throw new Problem('audience_needed', { field: 'courseId' });
  }
}

/** `messages` keeps these to the institution, and leaves out whoever is deactivated. */
export function recipientsOf(
  { db }: Context,
  { courseId, memberIds }: Audience,
): string[] | SQLWrapper {
  if (memberIds) return memberIds;
  if (!courseId)
    return db.select({ id: members.id }).from(members).where(eq(members.role, 'participant'));
  return db
    .select({ id: enrollments.memberId })
    .from(enrollments)
    .where(and(eq(enrollments.courseId, courseId), isEnrolled));
}

export async function previewReach(
  context: Context,
  caller: Caller,
  audience: Audience,
): Promise<ResultOf<Contract['announcements']['reach']>> {
  await assertMayAddress(context, caller, audience);
  const { institutionId } = caller;
  const recipients = recipientsOf(context, audience);
  return {
    items: await measureReach(context, { institutionId, channels, recipients }),
    leftToday: await readAllowance(context, institutionId),
  };
}
