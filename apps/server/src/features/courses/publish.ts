import type { PublishBlocker } from '@lectern/core/contract/courses';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockEditableCourse } from '../../platform/course-access.ts';
import { Problem } from '../../platform/problem.ts';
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
