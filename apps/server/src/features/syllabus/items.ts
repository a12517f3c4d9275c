import { eq, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockEditableCourse } from '../../platform/course-access.ts';
import { only } from '../../platform/database/queries.ts';
import { found } from '../../platform/problem.ts';
import type { CourseRow } from '../courses/tables.ts';
import { syllabusItems } from './tables.ts';

type ItemKind = (typeof syllabusItems.$inferSelect)['kind'];

/** Makes a place at the end of a locked course's syllabus, and gives the new item's id. */
export async function appendItem(
  { db }: Context,
  course: CourseRow,
  kind: ItemKind,
): Promise<string> {
  const position = sql`(select coalesce(max(${syllabusItems.position}) + 1, 0)
    from ${syllabusItems} where ${eq(syllabusItems.courseId, course.id)})`;
  const values = { institutionId: course.institutionId, courseId: course.id, kind, position };
  return only(await db.insert(syllabusItems).values(values).returning()).id;
}

export async function lockCourseOfItem(
  context: Context,
  caller: Caller,
  itemId: string,
): Promise<CourseRow> {
  const item = found(
    await context.db.select().from(syllabusItems).where(eq(syllabusItems.id, itemId)),
  );
  return lockEditableCourse(context, caller, item.courseId);
}

export async function removeItem({ db }: Context, itemId: string): Promise<void> {
  await db.delete(syllabusItems).where(eq(syllabusItems.id, itemId));
}
