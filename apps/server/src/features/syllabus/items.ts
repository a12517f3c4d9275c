import { randomUUID } from 'node:crypto';
import type { Contract } from '@lectern/core/contract';
import { MAX_ITEMS, type ItemKind } from '@lectern/core/contract/syllabus';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockEditableCourse } from '../../platform/course-access.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { found, Problem } from '../../platform/problem.ts';
import { assessments } from '../assessments/tables.ts';
import type { CourseRow } from '../courses/tables.ts';
import { LAST, renumber } from './order.ts';
import { isKept, sections, syllabusItems, type ItemRow } from './tables.ts';

interface Place {
  sectionId?: string | null;
  /** For a material on a session. It decides the section. */
  sessionId?: string | null;
  /** Otherwise it goes last. */
  beforeId?: string | null;
}

function itemOf(course: CourseRow, id: string): SQL | undefined {
  return and(eq(syllabusItems.id, id), eq(syllabusItems.courseId, course.id), isKept);
}

/** Checks that a place is in the course, and gives the columns that put an item there. */
export async function resolvePlace(
  { db }: Context,
  course: CourseRow,
  { sectionId = null, sessionId = null, beforeId }: Place,
): Promise<Pick<ItemRow, 'sectionId' | 'sessionId' | 'position'>> {
  const itemWith = async (id: string) => {
    const [item] = await db.select().from(syllabusItems).where(itemOf(course, id));
    if (!item) throw new Problem('place_gone');
    return item;
  };
  const next = beforeId ? await itemWith(beforeId) : null;
  // A colleague has moved the neighbour away.
  if (next && (next.sessionId !== sessionId || (!sessionId && next.sectionId !== sectionId))) {
    throw new Problem('place_gone');
  }
  const position = next ? next.position - 0.5 : LAST;

  if (sessionId) {
    const session = await itemWith(sessionId);
    if (session.kind !== 'session') throw new Problem('place_gone');
    return { sectionId: session.sectionId, sessionId, position };
  }
  if (sectionId) {
    const inCourse = and(eq(sections.courseId, course.id), isNull(sections.deletedAt));
    if (!(await db.$count(sections, and(eq(sections.id, sectionId), inCourse)))) {
      throw new Problem('place_gone');
    }
  }
  return { sectionId, sessionId, position };
}

type NewItem = Omit<typeof syllabusItems.$inferInsert, 'institutionId' | 'courseId'>;

export async function assertItemsFit({ db }: Context, courseId: string, more = 0): Promise<void> {
  const held = await db.$count(syllabusItems, and(eq(syllabusItems.courseId, courseId), isKept));
  if (held + more > MAX_ITEMS) throw new Problem('syllabus_full', { values: { limit: MAX_ITEMS } });
}

/** Adds items to a locked course in one go. Their places must be in it; positions may be fractions. */
export async function insertItems(
  context: Context,
  course: CourseRow,
  items: NewItem[],
): Promise<void> {
  if (items.length === 0) return;
  const { db } = context;
  const { institutionId, id: courseId } = course;
  await assertItemsFit(context, courseId, items.length);
  await db
    .insert(syllabusItems)
    .values(items.map((item) => ({ ...item, institutionId, courseId })));
  await renumber(context, courseId);
}

/** Makes a place for one item in a locked course, and gives the id for its content's row. */
export async function addItem(
  context: Context,
  course: CourseRow,
  kind: ItemKind,
  place: Place,
): Promise<string> {
  const id = randomUUID();
  await insertItems(context, course, [
    { id, kind, ...(await resolvePlace(context, course, place)) },
  ]);
  return id;
}

/** Locks the course of an item that the caller may change. A deleted item is a 404 by default. */
export async function lockItem(
  context: Context,
  caller: Caller,
  itemId: string,
  condition: SQL = isKept,
): Promise<{ course: CourseRow; item: ItemRow }> {
  const thisItem = and(eq(syllabusItems.id, itemId), condition);
  const read = async () => found(await context.db.select().from(syllabusItems).where(thisItem));
  const course = await lockEditableCourse(context, caller, (await read()).courseId);
  return { course, item: await read() };
}

/** As `lockItem`, for moving, deleting or duplicating, none of which the feedback survey allows. */
export async function lockLooseItem(
  context: Context,
  caller: Caller,
  itemId: string,
): ReturnType<typeof lockItem> {
  const locked = await lockItem(context, caller, itemId);
  if (
    await context.db.$count(assessments, and(eq(assessments.id, itemId), assessments.isFeedback))
  ) {
    throw new Problem('feedback_survey_stays');
  }
  return locked;
}

/** An item and, if it is a session, the materials attached to it. */
export function withAttached(itemId: string): SQL | undefined {
  return or(eq(syllabusItems.id, itemId), eq(syllabusItems.sessionId, itemId));
}

export async function moveItem(
  context: Context,
  caller: Caller,
  itemId: string,
  place: InputOf<Contract['syllabus']['moveItem']>,
): Promise<void> {
  const { db } = context;
  const { course, item } = await lockLooseItem(context, caller, itemId);
  if (place.sessionId && item.kind !== 'material') throw new Problem('place_gone');
  const { sectionId, ...spot } = await resolvePlace(context, course, place);
  await db.update(syllabusItems).set(spot).where(eq(syllabusItems.id, itemId));
  await db.update(syllabusItems).set({ sectionId }).where(withAttached(itemId));
  await renumber(context, course.id);
}

export async function setFreePreview(
  context: Context,
  caller: Caller,
  itemId: string,
  freePreview: boolean,
): Promise<void> {
  await lockItem(context, caller, itemId, sql`${isKept} and ${syllabusItems.kind} <> 'assessment'`);
  await context.db.update(syllabusItems).set({ freePreview }).where(eq(syllabusItems.id, itemId));
}
