import type { Contract } from '@lectern/core/contract';
import type { PreviewAudience } from '@lectern/core/contract/courses';
import { isStaff } from '@lectern/core/contract/route';
import { isEnrolled } from '@lectern/core/rules/sales';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { assertManagesCourse, visibleTo, type Viewer } from '../../platform/course-access.ts';
import { prepared, type Bindable } from '../../platform/database/queries.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { found } from '../../platform/problem.ts';
import { readerFor, type Reader } from '../syllabus/reader.ts';
import { findBlockers } from './publish.ts';
import { summaryColumns } from './summary.ts';
import { readSyllabus } from './syllabus.ts';
import { courses } from './tables.ts';

type CourseResult = ResultOf<Contract['courses']['update']>;
type Details = Omit<CourseResult, keyof Awaited<ReturnType<typeof readSyllabus>> | 'blockers'>;

const detailColumns = (reader: Bindable<Omit<Reader, 'hasAccess'>>) => ({
  ...summaryColumns(reader),
  description: courses.description,
  outcomes: courses.outcomes,
  coverAssetId: courses.coverAssetId,
  certificateTemplateId: courses.certificateTemplateId,
  completionRule: {
    minAttendancePct: courses.minAttendancePct,
    minScorePct: courses.minScorePct,
    examIds: courses.examIds,
  },
});

const findVisible = prepared<Viewer & { id: string; now: Date }>()((db, values) =>
  db
    .select(detailColumns(values))
    .from(courses)
    .where(and(eq(courses.id, values.id), visibleTo(values))),
);

const findAny = prepared<Reader & { id: string }>()((db, values) =>
  db.select(detailColumns(values)).from(courses).where(eq(courses.id, values.id)),
);

function withTrainerIds(course: Omit<Details, 'trainerIds'>): Details {
  return { ...course, trainerIds: course.trainers.map((trainer) => trainer.id) };
}

/** A course without its syllabus. */
export async function readDetails(
  { db, clock }: Context,
  caller: Caller,
  id: string,
): Promise<Details> {
  return withTrainerIds(found(await findVisible(db, { ...caller, id, now: clock.now() })));
}

export async function readCourse(
  context: Context,
  caller: Caller,
  id: string,
): Promise<CourseResult> {
  const course = await readDetails(context, caller, id);
  const staff = isStaff(caller.role);
  const reader = readerFor(context, caller, staff || isEnrolled(course.enrollment));
  return {
    ...course,
    ...(await readSyllabus(context, reader, id)),
    blockers: staff ? await findBlockers(context, course) : [],
  };
}

/** Checks no access: whoever calls it has decided that the course may be shown. */
export async function readCourseThrough(
  context: Context,
  reader: Reader,
  id: string,
): Promise<Omit<CourseResult, 'blockers' | 'view'>> {
  const course = withTrainerIds(found(await findAny(context.db, { ...reader, id })));
  return { ...course, ...(await readSyllabus(context, reader, id)) };
}

export async function previewCourse(
  context: Context,
  caller: Caller,
  id: string,
  audience: PreviewAudience,
): Promise<ResultOf<Contract['courses']['preview']>> {
  await assertManagesCourse(context, caller, id);
  const reader: Reader = {
    role: 'participant',
    memberId: null,
    hasAccess: audience === 'participant',
    now: context.clock.now(),
  };
  return readCourseThrough(context, reader, id);
}
