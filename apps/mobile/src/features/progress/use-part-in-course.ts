import type { Course } from '@lectern/core/contract/courses';
import { isEnrolled } from '@lectern/core/rules/sales';
import { use } from 'react';
import { PreviewedAs } from './previewed-as';

export interface PartInCourse {
  /** Enrolled, and so with progress of their own. */
  isEnrolled: boolean;
  /** Neither enrolled nor staff: only free previews open. */
  isVisitor: boolean;
  /** Whether what they open and watch is recorded. */
  isTracked: boolean;
  mayJoin: boolean;
}

export function usePartInCourse(course: Course): PartInCourse {
  const audience = use(PreviewedAs);
  const enrolled = audience === 'participant' || isEnrolled(course.enrollment);
  const isVisitor = course.view !== 'staff' && !enrolled;
  // A preview changes nothing, and enters no room.
  const isLive = !audience && course.status !== 'archived';
  return {
    isEnrolled: enrolled,
    isVisitor,
    isTracked: enrolled && isLive,
    mayJoin: !isVisitor && isLive,
  };
}
