import { followingReleases, type Shift } from '@lectern/core/rules/following-dates';
import { randomUUID } from 'node:crypto';
import type { Contract } from '@lectern/core/contract';
import { MAX_SECTIONS } from '@lectern/core/contract/syllabus';
import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockEditableCourse } from '../../platform/course-access.ts';
import { hasChanges, prepared, toDate } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { found, Problem } from '../../platform/problem.ts';
import type { CourseRow } from '../courses/tables.ts';
import { LAST, renumber } from './order.ts';
import { sections, type SectionRow } from './tables.ts';

type SectionView = SectionRow & { order: number };
type NewSection = Omit<typeof sections.$inferInsert, 'institutionId' | 'courseId'>;

const isKeptSection = isNull(sections.deletedAt);
const sectionColumns = { ...getTableColumns(sections), order: sections.position };

const findSections = prepared<{ courseId: string }>()((db, { courseId }) =>
  db
    .select(sectionColumns)
    .from(sections)
    .where(and(eq(sections.courseId, courseId), isKeptSection))
    .orderBy(sections.position),
);

export function listSections({ db }: Context, courseId: string): Promise<SectionView[]> {
  return findSections(db, { courseId });
}

export async function readSection({ db }: Context, id: string): Promise<SectionView> {
  return found(await db.select(sectionColumns).from(sections).where(eq(sections.id, id)));
}

/** Locks the course of a section that the caller may change. A deleted one is a 404 by default. */
export async function lockSection(
  context: Context,
  caller: Caller,
  id: string,
  condition: SQL = isKeptSection,
): Promise<{ course: CourseRow; section: SectionRow }> {
  const thisSection = and(eq(sections.id, id), condition);
  const read = async () => found(await context.db.select().from(sections).where(thisSection));
  const course = await lockEditableCourse(context, caller, (await read()).courseId);
  return { course, section: await read() };
}

export async function assertSectionsFit(
  context: Context,
  courseId: string,
  more = 0,
): Promise<void> {
  if ((await listSections(context, courseId)).length + more > MAX_SECTIONS) {
    throw new Problem('syllabus_full', { values: { limit: MAX_SECTIONS } });
  }
}

/** Adds sections to a locked course in one go. Positions may be fractions. */
export async function insertSections(
  context: Context,
  course: CourseRow,
  added: NewSection[],
): Promise<void> {
  if (added.length === 0) return;
  const { institutionId, id: courseId } = course;
  await assertSectionsFit(context, courseId, added.length);
  await context.db
    .insert(sections)
    .values(added.map((row) => ({ ...row, institutionId, courseId })));
  await renumber(context, courseId);
}

export async function createSection(
  context: Context,
  caller: Caller,
  courseId: string,
  { title, releaseAt }: InputOf<Contract['syllabus']['createSection']>,
): Promise<string> {
  const course = await lockEditableCourse(context, caller, courseId);
  const id = randomUUID();
  await insertSections(context, course, [
    { id, title, releaseAt: toDate(releaseAt), position: LAST },
  ]);
  return id;
}

export async function updateSection(
  context: Context,
  caller: Caller,
  id: string,
  { title, releaseAt }: InputOf<Contract['syllabus']['updateSection']>,
): Promise<void> {
  await lockSection(context, caller, id);
  const changes = { title, releaseAt: toDate(releaseAt) };
  if (hasChanges(changes))
    await context.db.update(sections).set(changes).where(eq(sections.id, id));
}

/** Lets the release dates of a locked course follow a move of its sessions. */
export async function shiftReleases(
  context: Context,
  courseId: string,
  ledId: string | null,
  shift: Shift,
): Promise<void> {
  const moves = followingReleases(await listSections(context, courseId), ledId, shift);
  await context.db.execute(sql`
    update sections set release_at = moved."releaseAt"
    from json_to_recordset(${JSON.stringify(moves)}::json) as moved(id uuid, "releaseAt" timestamptz)
    where sections.id = moved.id`);
}

export async function moveSection(
  context: Context,
  caller: Caller,
  id: string,
  beforeId: string | null,
): Promise<void> {
  const { course } = await lockSection(context, caller, id);
  const next = (await listSections(context, course.id)).find((other) => other.id === beforeId);
  if (beforeId && !next) throw new Problem('place_gone');
  const position = next ? next.position - 0.5 : LAST;
  await context.db.update(sections).set({ position }).where(eq(sections.id, id));
  await renumber(context, course.id);
}
