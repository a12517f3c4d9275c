import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { courses, courseTrainers, type CourseRow } from '../features/courses/tables.ts';
import { enrollments, isEnrolled } from '../features/enrollments/tables.ts';
import type { Caller, Context } from './context.ts';
import type { Bindable } from './database/queries.ts';
import { found, Problem } from './problem.ts';

// Who may see and change a course. Each condition is for a query that has `courses` in it.

export type Viewer = Pick<Caller, 'institutionId' | 'memberId' | 'role'>;

function inInstitution(viewer: Bindable<Viewer>, condition: SQL): SQL {
  return sql`(${eq(courses.institutionId, viewer.institutionId)} and (${condition}))`;
}

function manages({ role, memberId }: Bindable<Viewer>): SQL {
  const named = sql`(select ${courseTrainers.courseId} from ${courseTrainers}
    where ${eq(courseTrainers.memberId, memberId)})`;
  return sql`${role} = 'admin' or (${role} = 'trainer' and ${inArray(courses.id, named)})`;
}

function attends({ role, memberId }: Bindable<Viewer>): SQL {
  const seated = sql`(select ${enrollments.courseId} from ${enrollments}
    where ${and(eq(enrollments.memberId, memberId), isEnrolled)})`;
  return sql`${role} = 'participant' and ${inArray(courses.id, seated)}`;
}

/** Admins manage every course of their institution, and trainers those that name them. */
export function managedBy(viewer: Bindable<Viewer>): SQL {
  return inInstitution(viewer, manages(viewer));
}

/** The courses whose content the viewer may open: as staff, or through an enrollment. */
export function openTo(viewer: Bindable<Viewer>): SQL {
  return inInstitution(viewer, sql`${manages(viewer)} or ${attends(viewer)}`);
}

/** The courses that exist for the viewer: those open to them and, for participants, those on sale. */
export function visibleTo(viewer: Bindable<Viewer>): SQL {
  const onSale = sql`${viewer.role} = 'participant' and ${courses.status} = 'published'`;
  return inInstitution(viewer, sql`${onSale} or ${manages(viewer)} or ${attends(viewer)}`);
}

/**
 * Every change to a course, its syllabus or its seats takes this lock first, so that each guard
 * sees what the change before it left.
 */
export async function lockCourse(
  { db }: Context,
  courseId: string,
  condition?: SQL,
): Promise<CourseRow> {
  const thisCourse = and(eq(courses.id, courseId), condition);
  return found(await db.select().from(courses).where(thisCourse).for('no key update'));
}

export async function lockEditableCourse(
  context: Context,
  caller: Caller,
  courseId: string,
): Promise<CourseRow> {
  const course = await lockCourse(context, courseId, managedBy(caller));
  if (course.status === 'archived') throw new Problem('course_archived');
  return course;
}

export async function assertManagesCourse(
  { db }: Context,
  caller: Caller,
  courseId: string,
): Promise<void> {
  const thisCourse = and(eq(courses.id, courseId), managedBy(caller));
  found(await db.select({ id: courses.id }).from(courses).where(thisCourse));
}
