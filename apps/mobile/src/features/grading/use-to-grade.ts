import { sum } from '@lectern/core/rules/scoring';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';

/** How many hand-ins wait for a grade across my courses. */
export function useToGrade(): number {
  const workload = useApiQuery(api.grading.workload).data?.items ?? [];
  return sum(workload.map(({ waiting }) => waiting));
}
