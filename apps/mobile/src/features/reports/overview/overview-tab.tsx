import type { ReactNode } from 'react';
import type { Filter } from '../parts/use-report-filter';
import { CourseOverview } from './course-overview';
import { InstitutionOverview } from './institution-overview';

export function OverviewTab({ filter }: { filter: Filter }): ReactNode {
  const { courseId } = filter;
  if (courseId) return <CourseOverview filter={{ ...filter, courseId }} />;
  return <InstitutionOverview filter={filter} />;
}
