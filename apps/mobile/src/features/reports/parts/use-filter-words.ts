import type { CourseSummary } from '@lectern/core/contract/courses';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { joinDetails } from '@/ui/join-details';
import { describeDays } from './days';
import type { Filter } from './use-report-filter';

const MOST_COURSES = 1000;

/** The courses that the caller may report on, newest first. */
export function useReportedCourses(): CourseSummary[] | undefined {
  return useApiQuery(api.courses.list, { limit: MOST_COURSES }).data?.items;
}

/** A filter in words: its course alone, and all of it as "Data Analysis · 1–31 Mar 2027 · Acme". */
export function useFilterWords(filter: Filter): { course: string; summary: string } {
  const { t } = useTranslation();
  const title = useReportedCourses()?.find(({ id }) => id === filter.courseId)?.title;
  const course =
    title ?? t(filter.courseId ? 'reports.filter.course' : 'reports.filter.allCourses');
  return {
    course,
    summary: joinDetails(course, describeDays(filter), filter.group),
  };
}
