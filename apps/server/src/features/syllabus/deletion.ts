import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { attendance } from '../attendance/tables.ts';
import type { CourseRow } from '../courses/tables.ts';
import { notifyOfDeletion, notifyOfRestoration } from '../notices/sessions.ts';
import { submissions } from '../submissions/tables.ts';
import { assertItemsFit, lockItem, lockLooseItem, resolvePlace, withAttached } from './items.ts';
import { assertSectionsFit, lockSection } from './sections.ts';
import { isKept, sections, syllabusItems } from './tables.ts';

const UNDO_DAYS = 30;
const DELETED_OR_NOT = sql`true`;

export async function hasSessions({ db }: Context, courseId: string): Promise<boolean> {
  const kept = and(eq(syllabusItems.courseId, courseId), eq(syllabusItems.kind, 'session'), isKept);
  return (await db.$count(syllabusItems, kept)) > 0;
}

/** The guards look at what is left; a refusal rolls the deletion back. */
async function deleteItems(
  context: Context,
  course: CourseRow,
  which: SQL | undefined,
  deletedWith: string,
): Promise<void> {
  const { db, clock } = context;
  await notifyOfDeletion(context, which);
  const deleted = await db
    .update(syllabusItems)
    .set({ deletedAt: clock.now(), deletedWith })
    .where(and(which, isKept))
    .returning({ id: syllabusItems.id });
  const ids = deleted.map(({ id }) => id);

  if (course.status === 'published' && !(await hasSessions(context, course.id))) {
    throw new Problem('last_session');
  }
  if (await db.$count(attendance, inArray(attendance.sessionId, ids))) {
    throw new Problem('session_has_attendance');
  }
  if (await db.$count(submissions, inArray(submissions.assessmentId, ids))) {
    throw new Problem('has_submissions');
  }
}

async function restoreItems(context: Context, course: CourseRow, deletedWith: string) {
  const restored = await context.db
    .update(syllabusItems)
    .set({ deletedAt: null, deletedWith: null })
    .where(and(eq(syllabusItems.courseId, course.id), eq(syllabusItems.deletedWith, deletedWith)))
    .returning({ id: syllabusItems.id });
  await assertItemsFit(context, course.id);
  await notifyOfRestoration(
    context,
    restored.map(({ id }) => id),
  );
}

export async function deleteItem(context: Context, caller: Caller, id: string): Promise<void> {
  const { course } = await lockLooseItem(context, caller, id);
  await deleteItems(context, course, withAttached(id), id);
}

export async function restoreItem(context: Context, caller: Caller, id: string): Promise<void> {
  const { course, item } = await lockItem(context, caller, id, DELETED_OR_NOT);
  // Refuses if its section or session has been deleted since.
  await resolvePlace(context, course, item);
  await restoreItems(context, course, id);
}

export async function deleteSection(context: Context, caller: Caller, id: string): Promise<void> {
  const { course } = await lockSection(context, caller, id);
  await deleteItems(context, course, eq(syllabusItems.sectionId, id), id);
  await context.db
    .update(sections)
    .set({ deletedAt: context.clock.now() })
    .where(eq(sections.id, id));
}

export async function restoreSection(context: Context, caller: Caller, id: string): Promise<void> {
  const { course } = await lockSection(context, caller, id, DELETED_OR_NOT);
  await context.db.update(sections).set({ deletedAt: null }).where(eq(sections.id, id));
  await assertSectionsFit(context, course.id);
  await restoreItems(context, course, id);
}

export async function purgeDeleted({ db, clock }: Context): Promise<void> {
  const tooLateToUndo = subDays(clock.now(), UNDO_DAYS);
  await db.delete(syllabusItems).where(lt(syllabusItems.deletedAt, tooLateToUndo));
  await db.delete(sections).where(lt(sections.deletedAt, tooLateToUndo));
}
