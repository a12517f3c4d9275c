import type { ComponentType, ReactNode } from 'react';
import { useApiQuery } from '@/platform/queries';
import { ReportBody } from '../parts/report-body';
import type { CourseFilter } from '../parts/use-report-filter';

/** A tab that reads one of `api.reports` for a course, and draws it with `View`. */
export function courseTab<Data>(
  read: (filter: CourseFilter) => Promise<Data>,
  View: ComponentType<{ report: Data; filter: CourseFilter; onRefresh: () => unknown }>,
): ComponentType<{ filter: CourseFilter }> {
  return function CourseTab({ filter }): ReactNode {
    return (
      <ReportBody query={useApiQuery(read, filter)}>
        {(report, refresh) => <View report={report} filter={filter} onRefresh={refresh} />}
      </ReportBody>
    );
  };
}
