import type { Contract } from '@lectern/core/contract';
import { isStaff } from '@lectern/core/contract/route';
import { isEnrolled } from '@lectern/core/rules/sales';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { visibleTo, type Viewer } from '../../platform/course-access.ts';
import { prepared } from '../../platform/database/queries.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { found } from '../../platform/problem.ts';
import { readerFor } from '../syllabus/reader.ts';
import { findBlockers } from './publish.ts';
import { summaryColumns } from './summary.ts';
import { readSyllabus } from './syllabus.ts';
import { courses } from './tables.ts';

const findCourse = prepared<Viewer & { id: string; now: Date }>()((db, values) =>
  db
    .select({
      ...summaryColumns(values),
      description: courses.description,
      completionRule: {
        minAttendancePct: courses.minAttendancePct,
        minScorePct: courses.minScorePct,
      },
    })
    .from(courses)
    .where(and(eq(courses.id, values.id), visibleTo(values))),
);

export async function readCourse(
  context: Context,
  caller: Caller,
  id: string,
): Promise<ResultOf<Contract['courses']['update']>> {
  const course = found(await findCourse(context.db, { ...caller, id, now: context.clock.now() }));
  const staff = isStaff(caller.role);
  const reader = readerFor(context, caller, staff || isEnrolled(course.enrollment));
  return {
    ...course,
    ...(await readSyllabus(context, reader, id)),
    trainerIds: course.trainers.map((trainer) => trainer.id),
    blockers: staff ? await findBlockers(context, course) : [],
  };
}
