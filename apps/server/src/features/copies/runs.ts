import { randomUUID } from 'node:crypto';
import type { Contract } from '@lectern/core/contract';
import { layOutRun } from '@lectern/core/rules/new-run';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockCourse, managedBy } from '../../platform/course-access.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { found } from '../../platform/problem.ts';
import { summaryColumns, type SummaryRow } from '../courses/summary.ts';
import { readSyllabus } from '../courses/syllabus.ts';
import { courses, courseTrainers } from '../courses/tables.ts';
import { readInstitution } from '../institutions/settings.ts';
import { readerFor } from '../syllabus/reader.ts';
import { listSections } from '../syllabus/sections.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { copyRows } from './copy-rows.ts';
import { copySyllabus, listItems, planCopy } from './copy-syllabus.ts';

/** The original is only read, so it may be archived. Its lock keeps it still meanwhile. */
export async function runAgain(
  context: Context,
  caller: Caller,
  courseId: string,
  { title, ...run }: InputOf<Contract['copies']['runAgain']>,
): Promise<string> {
  const original = await lockCourse(context, courseId, managedBy(caller));
  const { timeZone } = await readInstitution(context, caller.institutionId);
  // The dates as the app has them, so that its preview and the copy agree.
  const syllabus = await readSyllabus(context, readerFor(context, caller), original.id);
  const plan = planCopy(
    {
      sections: await listSections(context, original.id),
      items: await listItems(context, eq(syllabusItems.courseId, original.id)),
    },
    layOutRun({ ...original, ...syllabus }, run, timeZone),
  );
  const copyId = randomUUID();
  plan.ids.set(original.id, copyId);

  await copyRows(context, plan, courses, eq(courses.id, original.id), {
    title,
    status: 'draft',
    examIds: original.examIds?.flatMap((id) => plan.ids.get(id) ?? []),
    createdAt: context.clock.now(),
  });
  await copyRows(context, plan, courseTrainers, eq(courseTrainers.courseId, original.id));
  await copySyllabus(context, await lockCourse(context, copyId), plan);
  return copyId;
}

export async function listOtherRuns(
  { db, clock }: Context,
  caller: Caller,
  courseId: string,
): Promise<SummaryRow[]> {
  const { seriesId } = found(
    await db
      .select({ seriesId: courses.seriesId })
      .from(courses)
      .where(and(eq(courses.id, courseId), managedBy(caller))),
  );
  const columns = summaryColumns({ ...caller, now: clock.now() });
  return db
    .select(columns)
    .from(courses)
    .where(and(eq(courses.seriesId, seriesId), ne(courses.id, courseId), managedBy(caller)))
    .orderBy(sql`${columns.startsAt} desc`, desc(courses.createdAt));
}
