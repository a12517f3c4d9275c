import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { useReportFilter } from '../../parts/use-report-filter';
import type { Report } from '../report';

export function useAssessmentReport(
  id: string,
  questionId?: string,
): UseQueryResult<Report<'assessment'>> {
  const { from, to, group } = useReportFilter().filter;
  return useApiQuery(api.reports.assessment, { id, questionId, from, to, group });
}
