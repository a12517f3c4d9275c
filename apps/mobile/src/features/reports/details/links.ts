import { router, type Href } from 'expo-router';
import { filterParams, type Filter } from '../parts/use-report-filter';

// A report that is opened from another keeps its course, period and group.

export function openAssessmentReport(id: string, filter: Filter): void {
  router.push({ pathname: '/reports/assessments/[id]', params: { ...filterParams(filter), id } });
}

export function openItemReport(id: string, filter: Filter): void {
  router.push({ pathname: '/reports/items/[id]', params: { ...filterParams(filter), id } });
}

export function tabHref(tab: 'questions' | 'engagement', filter: Filter): Href {
  return { pathname: '/reports', params: { ...filterParams(filter), tab } };
}

export function openSubmission(id: string): void {
  router.push(`/grading/${id}`);
}
