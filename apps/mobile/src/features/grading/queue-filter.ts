import { router, useLocalSearchParams } from 'expo-router';

const queueStates = ['waiting', 'held', 'released'] as const;

/** Which hand-ins a list shows, and "Save and next" goes through. */
export interface QueueFilter {
  state: (typeof queueStates)[number];
  courseId?: string;
  assessmentId?: string;
  questionId?: string;
  late?: 'true';
}

/** The filter in the address. It has a `state` only if the address names one. */
export function useFilterParams(): Partial<QueueFilter> {
  const params = useLocalSearchParams<Partial<Record<keyof QueueFilter, string>>>();
  return {
    state: queueStates.find((state) => state === params.state),
    courseId: params.courseId,
    assessmentId: params.assessmentId,
    questionId: params.questionId,
    late: params.late === 'true' ? 'true' : undefined,
  };
}

/** Without a filter, the hand-in opens by itself and has no next one. */
export function openHandIn(id: string, filter?: QueueFilter): void {
  const given = Object.entries(filter ?? {}).filter(([, value]) => value !== undefined);
  router.push({ pathname: '/grading/[id]', params: { ...Object.fromEntries(given), id } });
}
