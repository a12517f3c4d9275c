import type { Course } from '@lectern/core/contract/courses';
import { isEnrolled } from '@lectern/core/rules/sales';

export interface PartInCourse {
  /** Enrolled, and so with progress of their own. */
  isEnrolled: boolean;
  /** Neither enrolled nor staff: only free previews open. */
  isVisitor: boolean;
  mayJoin: boolean;
}

export function partIn(course: Course, asEnrolled = false): PartInCourse {
  const enrolled = asEnrolled || isEnrolled(course.enrollment);
  const isVisitor = course.view !== 'staff' && !enrolled;
  return { isEnrolled: enrolled, isVisitor, mayJoin: !isVisitor && course.status !== 'archived' };
}
