import type { PublishBlocker } from '@lectern/core/contract/courses';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockCourse, lockEditableCourse, managedBy } from '../../platform/course-access.ts';
import { Problem } from '../../platform/problem.ts';
import { enrollments } from '../enrollments/tables.ts';
import { readPayout } from '../institutions/payout.ts';
import { hasSessions } from '../syllabus/deletion.ts';
import { courses, type CourseRow } from './tables.ts';

type Offered = Pick<CourseRow, 'id' | 'institutionId' | 'priceMinor'>;

export async function lacksPayout(context: Context, course: Offered): Promise<boolean> {
  return course.priceMinor > 0 && !(await readPayout(context, course.institutionId)).ready;
}

export async function findBlockers(context: Context, course: Offered): Promise<PublishBlocker[]> {
  const blockers: PublishBlocker[] = [];
  if (!(await hasSessions(context, course.id))) blockers.push('no_sessions');
  if (await lacksPayout(context, course)) blockers.push('payout_not_ready');
  return blockers;
}

export async function publishCourse(context: Context, caller: Caller, id: string): Promise<void> {
  const [blocker] = await findBlockers(context, await lockEditableCourse(context, caller, id));
  if (blocker) throw new Problem(blocker);
  await context.db.update(courses).set({ status: 'published' }).where(eq(courses.id, id));
}

export async function unpublishCourse(context: Context, caller: Caller, id: string): Promise<void> {
  await lockEditableCourse(context, caller, id);
  await context.db.update(courses).set({ status: 'draft' }).where(eq(courses.id, id));
}

export async function archiveCourse(context: Context, caller: Caller, id: string): Promise<void> {
  await lockCourse(context, id, managedBy(caller));
  await context.db.update(courses).set({ status: 'archived' }).where(eq(courses.id, id));
}

/** It comes back as a draft, so that last year's dates and price do not go on sale unseen. */
export async function restoreCourse(context: Context, caller: Caller, id: string): Promise<void> {
  await lockCourse(context, id, managedBy(caller));
  const ifArchived = and(eq(courses.id, id), eq(courses.status, 'archived'));
  await context.db.update(courses).set({ status: 'draft' }).where(ifArchived);
}

/** Its syllabus goes with it, by the foreign keys. */
export async function deleteDraft(context: Context, caller: Caller, id: string): Promise<void> {
  const { db } = context;
  const course = await lockEditableCourse(context, caller, id);
  if (course.status !== 'draft') throw new Problem('course_not_draft');
  if ((await db.$count(enrollments, eq(enrollments.courseId, id))) > 0) {
    throw new Problem('course_had_enrollments');
  }
  await db.delete(courses).where(eq(courses.id, id));
}
